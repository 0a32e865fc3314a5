openapi: 3.0.3
info:
  title: Yange API
  version: 1.0.0
  description: Vehicle financing and repayment in Uganda. Amounts are whole shillings.
paths:
  /agreements:
    get:
      operationId: agreements_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: due_this_week
        schema:
          type: boolean
        description: An unpaid instalment is due today or in the next six days.
      - in: query
        name: in_arrears
        schema:
          type: boolean
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - agreements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAgreementList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: agreements_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - agreements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateAgreementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgreementDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /agreements/{id}:
    get:
      operationId: agreements_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agreements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AgreementDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /agreements/{id}/cancel:
    post:
      operationId: agreements_cancel_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agreements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agreement'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /agreements/{id}/default:
    post:
      operationId: agreements_default_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agreements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agreement'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /agreements/{id}/handover:
    post:
      operationId: agreements_handover_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agreements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agreement'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /agreements/{id}/payment-options:
    get:
      operationId: agreements_payment_options_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agreements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOptions'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /agreements/{id}/statement:
    get:
      operationId: agreements_statement_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agreements
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /audit-events:
    get:
      operationId: audit_events_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - audit-events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEventList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: auth_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /cash-receipts:
    post:
      operationId: cash_receipts_create
      tags:
      - cash-receipts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordCashRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies:
    get:
      operationId: companies_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - pending
          - verified
          - rejected
          - suspended
          type: string
          minLength: 1
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCompanyList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: companies_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCompanyRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}:
    get:
      operationId: companies_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: companies_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateCompanyRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/agents:
    get:
      operationId: companies_agents_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: companies_agents_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddStaffRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/agents/{agent_id}:
    delete:
      operationId: companies_agents_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/financing-terms:
    put:
      operationId: companies_financing_terms_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FinancingTermsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinancingTerms'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/profile:
    get:
      operationId: companies_profile_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanyProfile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/reject:
    post:
      operationId: companies_reject_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/reviews:
    get:
      operationId: companies_reviews_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: companies_reviews_create
      description: A buyer's second review of a company edits the first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/suspend:
    post:
      operationId: companies_suspend_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /companies/{id}/verify:
    post:
      operationId: companies_verify_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - companies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations:
    get:
      operationId: consultations_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: needs_reply
        schema:
          type: boolean
      - in: query
        name: status
        schema:
          enum:
          - requested
          - replied
          - closed
          type: string
          minLength: 1
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConsultationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: consultations_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateConsultationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsultationDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}:
    get:
      operationId: consultations_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsultationDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}/close:
    post:
      operationId: consultations_close_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}/decline:
    post:
      operationId: consultations_decline_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Consultation'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}/messages:
    post:
      operationId: consultations_messages_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}/offers:
    post:
      operationId: consultations_offers_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MakeOfferRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Offer'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}/offers/{offer_id}/accept:
    post:
      operationId: consultations_offers_accept_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Offer'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /consultations/{id}/offers/{offer_id}/decline:
    post:
      operationId: consultations_offers_decline_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: offer_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consultations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Offer'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /dashboard:
    get:
      operationId: dashboard_retrieve
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /dealers:
    get:
      operationId: dealers_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - pending
          - verified
          - rejected
          - suspended
          type: string
          minLength: 1
      tags:
      - dealers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDealerList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: dealers_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - dealers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateDealerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dealer'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /dealers/{id}/reject:
    post:
      operationId: dealers_reject_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dealers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /dealers/{id}/suspend:
    post:
      operationId: dealers_suspend_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dealers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /dealers/{id}/verify:
    post:
      operationId: dealers_verify_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - dealers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /devices:
    post:
      operationId: devices_create
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /eligible-buyers:
    get:
      operationId: eligible_buyers_list
      description: KYC-approved buyers who have sent the company a consultation or
        inspection request.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      tags:
      - eligible-buyers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBuyerList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inspections:
    get:
      operationId: inspections_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - requested
          - confirmed
          - rescheduled
          - done
          - cancelled
          type: string
          minLength: 1
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInspectionList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: inspections_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateInspectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inspections/{id}:
    get:
      operationId: inspections_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inspections/{id}/cancel:
    post:
      operationId: inspections_cancel_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inspections/{id}/complete:
    post:
      operationId: inspections_complete_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inspections/{id}/confirm:
    post:
      operationId: inspections_confirm_create
      description: An agent confirms the requested time, or the buyer accepts a rescheduled
        one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /inspections/{id}/reschedule:
    post:
      operationId: inspections_reschedule_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InspectionTimeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InspectionDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kyc/documents:
    get:
      operationId: kyc_documents_list
      description: A buyer's own documents, or the reviewers' queue of pending ones,
        oldest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - kyc
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedKycDocumentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: kyc_documents_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - kyc
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SubmitDocumentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KycDocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kyc/documents/{id}:
    get:
      operationId: kyc_documents_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kyc
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KycDocumentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kyc/documents/{id}/approve:
    post:
      operationId: kyc_documents_approve_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kyc
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KycDocument'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /kyc/documents/{id}/reject:
    post:
      operationId: kyc_documents_reject_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - kyc
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KycDocument'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /listings:
    get:
      operationId: listings_list
      description: The company's vehicles, including those that buyers cannot see.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - listed
          - reserved
          - sold
          - archived
          type: string
          minLength: 1
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateAccountRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/contact:
    post:
      operationId: me_contact_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/contact/code:
    post:
      operationId: me_contact_code_create
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SentCode'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/deletion-request:
    get:
      operationId: me_deletion_request_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: me_deletion_request_create
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionStatus'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_deletion_request_destroy
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: me_export_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PersonalData'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/privacy-consent:
    post:
      operationId: me_privacy_consent_create
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/sessions:
    delete:
      operationId: me_sessions_destroy
      description: Sign out on every device.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /media/{key}:
    get:
      operationId: media_retrieve
      parameters:
      - in: query
        name: expires
        schema:
          type: integer
        required: true
      - in: path
        name: key
        schema:
          type: string
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: notifications_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /notifications/unread-count:
    get:
      operationId: notifications_unread_count_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payment-exceptions:
    get:
      operationId: payment_exceptions_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: is_open
        schema:
          type: boolean
      tags:
      - payment-exceptions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentExceptionList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payment-exceptions/{id}/close:
    post:
      operationId: payment_exceptions_close_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-exceptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CloseExceptionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentException'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payments:
    get:
      operationId: payments_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: query
        name: agreement
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - initiated
          - pending
          - success
          - failed
          - awaiting_cash
          - cancelled
          - reversed
          type: string
          minLength: 1
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPaymentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: payments_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[ -~]{1,255}$
        description: A repeat returns the first payment. A repeat with other input
          returns 409.
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePaymentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}:
    get:
      operationId: payments_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/cancel:
    post:
      operationId: payments_cancel_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/receipt:
    get:
      operationId: payments_receipt_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/reverse:
    post:
      operationId: payments_reverse_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /ping:
    get:
      operationId: ping_retrieve
      description: The app's reachability probe.
      tags:
      - ping
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /providers/{name}/callback:
    post:
      operationId: providers_callback_create
      parameters:
      - in: path
        name: name
        schema:
          type: string
        required: true
      tags:
      - providers
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '200':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: providers_callback_update
      parameters:
      - in: path
        name: name
        schema:
          type: string
        required: true
      tags:
      - providers
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '200':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /quotes:
    get:
      operationId: quotes_retrieve
      parameters:
      - in: query
        name: annual_rate_pct
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        required: true
      - in: query
        name: principal_ugx
        schema:
          type: integer
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: term_months
        schema:
          type: integer
          maximum: 60
          minimum: 6
        required: true
      tags:
      - quotes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reminders:
    get:
      operationId: reminders_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: query
        name: agreement
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      tags:
      - reminders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReminderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: reminders_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReminderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reminders/{id}:
    patch:
      operationId: reminders_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateReminderRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: reminders_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reminders
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /reports/collections:
    get:
      operationId: reports_collections_retrieve
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        description: Inclusive.
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reports/loan-book:
    get:
      operationId: reports_loan_book_retrieve
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /reports/portfolio:
    get:
      operationId: reports_portfolio_retrieve
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Portfolio'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /support:
    get:
      operationId: support_retrieve
      tags:
      - support
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportContacts'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /vehicles:
    get:
      operationId: vehicles_list
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: query
        name: company
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: max
        schema:
          type: integer
        description: Highest price, inclusive.
      - in: query
        name: max_instalment_ugx
        schema:
          type: integer
      - in: query
        name: min
        schema:
          type: integer
        description: Lowest price, inclusive.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - price_asc
          - price_desc
          type: string
          minLength: 1
      - in: query
        name: type
        schema:
          enum:
          - sedan
          - suv
          - pickup
          - van
          - truck
          - hatchback
          type: string
          minLength: 1
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleCardList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: vehicles_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      tags:
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveVehicleRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /vehicles/{id}:
    get:
      operationId: vehicles_retrieve
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: vehicles_partial_update
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSaveVehicleRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleDetail'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: vehicles_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /vehicles/{id}/photos:
    post:
      operationId: vehicles_photos_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehiclePhoto'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /vehicles/{id}/photos/{photo_id}:
    delete:
      operationId: vehicles_photos_destroy
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /vehicles/{id}/photos/{photo_id}/cover:
    post:
      operationId: vehicles_photos_cover_create
      description: |-
        This is the magic.

        Overrides `.as_view()` so that it takes an `actions` keyword that performs
        the binding of HTTP methods to actions on the Resource.

        For example, to create a concrete view binding the 'GET' and 'POST' methods
        to the 'list' and 'create' actions...

        view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        kyc_status:
          $ref: '#/components/schemas/KycStatus'
        role:
          $ref: '#/components/schemas/Role'
        company_id:
          type: string
          format: uuid
          nullable: true
        district:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        push_reminders:
          type: boolean
        push_updates:
          type: boolean
        sms_reminders:
          type: boolean
        privacy_consent_at:
          type: string
          format: date-time
          nullable: true
        deletion_requested_at:
          type: string
          format: date-time
          nullable: true
      required:
      - company_id
      - deletion_requested_at
      - district
      - email
      - full_name
      - id
      - kyc_status
      - language
      - phone
      - privacy_consent_at
      - push_reminders
      - push_updates
      - role
      - sms_reminders
    AddStaffRequest:
      type: object
      properties:
        contact:
          type: string
          minLength: 1
          maxLength: 254
        full_name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - contact
      - full_name
    Agreement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        status:
          $ref: '#/components/schemas/AgreementStatus'
        vehicle_name:
          type: string
        buyer_name:
          type: string
        company_name:
          type: string
        total_repayable_ugx:
          type: integer
        paid_ugx:
          type: integer
        outstanding_ugx:
          type: integer
        next_due_date:
          type: string
          format: date
          nullable: true
        next_due_ugx:
          type: integer
        arrears_ugx:
          type: integer
        pay_now_ugx:
          type: integer
        days_overdue:
          type: integer
      required:
      - arrears_ugx
      - buyer_name
      - company_name
      - days_overdue
      - id
      - next_due_date
      - next_due_ugx
      - outstanding_ugx
      - paid_ugx
      - pay_now_ugx
      - reference
      - status
      - total_repayable_ugx
      - vehicle_name
    AgreementDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        status:
          $ref: '#/components/schemas/AgreementStatus'
        vehicle_name:
          type: string
        buyer_name:
          type: string
        company_name:
          type: string
        total_repayable_ugx:
          type: integer
        paid_ugx:
          type: integer
        outstanding_ugx:
          type: integer
        next_due_date:
          type: string
          format: date
          nullable: true
        next_due_ugx:
          type: integer
        arrears_ugx:
          type: integer
        pay_now_ugx:
          type: integer
        days_overdue:
          type: integer
        principal_ugx:
          type: integer
        instalment_ugx:
          type: integer
        total_interest_ugx:
          type: integer
        created_at:
          type: string
          format: date-time
        buyer:
          $ref: '#/components/schemas/Buyer'
        company:
          $ref: '#/components/schemas/CompanyContact'
        vehicle_id:
          type: string
          format: uuid
        deposit_ugx:
          type: integer
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        term_months:
          type: integer
        start_date:
          type: string
          format: date
        status_reason:
          type: string
        handed_over_at:
          type: string
          format: date-time
          nullable: true
        can_default:
          type: boolean
        instalments:
          type: array
          items:
            $ref: '#/components/schemas/Instalment'
          readOnly: true
      required:
      - annual_rate_pct
      - arrears_ugx
      - buyer
      - buyer_name
      - can_default
      - company
      - company_name
      - created_at
      - days_overdue
      - deposit_ugx
      - handed_over_at
      - id
      - instalment_ugx
      - instalments
      - next_due_date
      - next_due_ugx
      - outstanding_ugx
      - paid_ugx
      - pay_now_ugx
      - principal_ugx
      - reference
      - start_date
      - status
      - status_reason
      - term_months
      - total_interest_ugx
      - total_repayable_ugx
      - vehicle_id
      - vehicle_name
    AgreementStatus:
      enum:
      - active
      - completed
      - defaulted
      - cancelled
      type: string
    ArrearsBucket:
      type: object
      properties:
        min_days:
          type: integer
        max_days:
          type: integer
          nullable: true
        arrears_ugx:
          type: integer
      required:
      - arrears_ugx
      - max_days
      - min_days
    AuditAction:
      enum:
      - kyc_opened
      - kyc_approved
      - kyc_rejected
      - company_created
      - company_updated
      - dealer_created
      - business_verified
      - business_rejected
      - business_suspended
      - agent_added
      - agent_removed
      - terms_published
      - vehicle_created
      - vehicle_updated
      - vehicle_deleted
      - photos_changed
      - consultation_replied
      - consultation_closed
      - consultation_declined
      - offer_made
      - inspection_confirmed
      - inspection_rescheduled
      - inspection_done
      - inspection_cancelled
      - agreement_created
      - agreement_cancelled
      - agreement_defaulted
      - handover_recorded
      - cash_recorded
      - cash_reversed
      - exception_closed
      - collections_exported
      - loan_book_exported
      type: string
    AuditEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        actor_id:
          type: string
          format: uuid
        actor_name:
          type: string
        action:
          $ref: '#/components/schemas/AuditAction'
        target_id:
          type: string
          format: uuid
        target_label:
          type: string
      required:
      - action
      - actor_id
      - actor_name
      - created_at
      - id
      - target_id
      - target_label
    Buyer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        kyc_status:
          $ref: '#/components/schemas/KycStatus'
      required:
      - email
      - full_name
      - id
      - kyc_status
      - phone
    CloseExceptionRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - note
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        support_phone:
          type: string
        address:
          type: string
        verified:
          type: boolean
        licence_number:
          type: string
        rating_avg:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,1})?$
          nullable: true
        rating_count:
          type: integer
        status:
          $ref: '#/components/schemas/VerificationStatus'
        status_reason:
          type: string
      required:
      - address
      - id
      - licence_number
      - name
      - rating_avg
      - rating_count
      - status
      - status_reason
      - support_phone
      - verified
    CompanyContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        support_phone:
          type: string
        address:
          type: string
      required:
      - address
      - id
      - name
      - support_phone
    CompanyProfile:
      type: object
      properties:
        company:
          $ref: '#/components/schemas/PublicCompany'
        financing_terms:
          allOf:
          - $ref: '#/components/schemas/FinancingTerms'
          nullable: true
        can_review:
          type: boolean
        own_review:
          allOf:
          - $ref: '#/components/schemas/Review'
          nullable: true
      required:
      - can_review
      - company
      - financing_terms
      - own_review
    Consultation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/ConsultationStatus'
        needs_reply:
          type: boolean
        message:
          type: string
        reply:
          type: string
          description: The company's latest message, or empty.
        buyer_name:
          type: string
        company_name:
          type: string
        vehicle_name:
          type: string
          nullable: true
      required:
      - buyer_name
      - company_name
      - created_at
      - id
      - message
      - needs_reply
      - reply
      - status
      - vehicle_name
    ConsultationDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/ConsultationStatus'
        needs_reply:
          type: boolean
        message:
          type: string
        reply:
          type: string
          description: The company's latest message, or empty.
        buyer_name:
          type: string
        company_name:
          type: string
        vehicle_name:
          type: string
          nullable: true
        buyer:
          $ref: '#/components/schemas/Buyer'
        company:
          $ref: '#/components/schemas/CompanyContact'
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleReference'
          nullable: true
        channel:
          $ref: '#/components/schemas/ContactChannel'
        budget_ugx:
          type: integer
          nullable: true
        replied_at:
          type: string
          format: date-time
          nullable: true
        decline_reason:
          type: string
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        offers:
          type: array
          items:
            $ref: '#/components/schemas/Offer'
      required:
      - budget_ugx
      - buyer
      - buyer_name
      - channel
      - company
      - company_name
      - created_at
      - decline_reason
      - id
      - message
      - messages
      - needs_reply
      - offers
      - replied_at
      - reply
      - status
      - vehicle
      - vehicle_name
    ConsultationStatus:
      enum:
      - requested
      - replied
      - closed
      type: string
    ContactChannel:
      enum:
      - call
      - whatsapp
      - in_app
      type: string
    CreateAgreementRequest:
      type: object
      properties:
        principal_ugx:
          type: integer
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        term_months:
          type: integer
          maximum: 60
          minimum: 6
        start_date:
          type: string
          format: date
        buyer_id:
          type: string
          format: uuid
        vehicle_id:
          type: string
          format: uuid
        deposit_ugx:
          type: integer
          description: Paid outside the schedule.
      required:
      - annual_rate_pct
      - buyer_id
      - principal_ugx
      - term_months
      - vehicle_id
    CreateCompanyRequest:
      type: object
      properties:
        support_phone:
          type: string
          minLength: 1
        address:
          type: string
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 100
        licence_number:
          type: string
          maxLength: 50
      required:
      - name
      - support_phone
    CreateConsultationRequest:
      type: object
      properties:
        company_id:
          type: string
          format: uuid
        vehicle_id:
          type: string
          format: uuid
          nullable: true
        message:
          type: string
          minLength: 10
          maxLength: 1000
        channel:
          $ref: '#/components/schemas/ContactChannel'
        budget_ugx:
          type: integer
          nullable: true
      required:
      - channel
      - company_id
      - message
    CreateDealerRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - name
    CreateInspectionRequest:
      type: object
      properties:
        scheduled_at:
          type: string
          format: date-time
        vehicle_id:
          type: string
          format: uuid
        location_note:
          type: string
          maxLength: 300
      required:
      - scheduled_at
      - vehicle_id
    CreatePaymentRequest:
      type: object
      properties:
        agreement_id:
          type: string
          format: uuid
        amount_ugx:
          type: integer
        method:
          $ref: '#/components/schemas/PaymentMethod'
        payer_phone:
          type: string
          nullable: true
        instalment_id:
          type: string
          format: uuid
          nullable: true
      required:
      - agreement_id
      - amount_ugx
      - method
    Credentials:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - access
      - refresh
      - user
    Dashboard:
      type: object
      properties:
        kyc_status:
          $ref: '#/components/schemas/KycStatus'
        agreements:
          type: array
          items:
            $ref: '#/components/schemas/Agreement'
        recent_payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentSummary'
        progress:
          allOf:
          - $ref: '#/components/schemas/Progress'
          nullable: true
      required:
      - agreements
      - kyc_status
      - progress
      - recent_payments
    Dealer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        verified:
          type: boolean
        status:
          $ref: '#/components/schemas/VerificationStatus'
        status_reason:
          type: string
        company_id:
          type: string
          format: uuid
        company_name:
          type: string
      required:
      - company_id
      - company_name
      - id
      - name
      - status
      - status_reason
      - verified
    DeletionStatus:
      type: object
      properties:
        requested_at:
          type: string
          format: date-time
        can_withdraw:
          type: boolean
        erase_after:
          type: string
          format: date-time
          description: The request can be withdrawn until then. KYC documents are
            erased then.
        has_unsettled_money:
          type: boolean
          description: If true, the rest of the account is erased when its agreements
            close.
      required:
      - can_withdraw
      - erase_after
      - has_unsettled_money
      - requested_at
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        push_token:
          type: string
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - id
      - platform
      - push_token
    DevicePlatform:
      enum:
      - android
      - ios
      type: string
    DeviceRequest:
      type: object
      properties:
        push_token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - push_token
    DocumentStatus:
      enum:
      - pending
      - approved
      - rejected
      type: string
    DocumentType:
      enum:
      - national_id
      - driving_licence
      - passport
      type: string
    ExceptionKind:
      enum:
      - refund_due
      - amount_mismatch
      type: string
    ExportedAgreement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        status:
          $ref: '#/components/schemas/AgreementStatus'
        vehicle_name:
          type: string
        buyer_name:
          type: string
        company_name:
          type: string
        total_repayable_ugx:
          type: integer
        paid_ugx:
          type: integer
        outstanding_ugx:
          type: integer
        next_due_date:
          type: string
          format: date
          nullable: true
        next_due_ugx:
          type: integer
        arrears_ugx:
          type: integer
        pay_now_ugx:
          type: integer
        days_overdue:
          type: integer
        principal_ugx:
          type: integer
        instalment_ugx:
          type: integer
        total_interest_ugx:
          type: integer
        created_at:
          type: string
          format: date-time
        buyer:
          $ref: '#/components/schemas/Buyer'
        company:
          $ref: '#/components/schemas/CompanyContact'
        vehicle_id:
          type: string
          format: uuid
        deposit_ugx:
          type: integer
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        term_months:
          type: integer
        start_date:
          type: string
          format: date
        status_reason:
          type: string
        handed_over_at:
          type: string
          format: date-time
          nullable: true
        instalments:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
      required:
      - annual_rate_pct
      - arrears_ugx
      - buyer
      - buyer_name
      - company
      - company_name
      - created_at
      - days_overdue
      - deposit_ugx
      - handed_over_at
      - id
      - instalment_ugx
      - instalments
      - next_due_date
      - next_due_ugx
      - outstanding_ugx
      - paid_ugx
      - pay_now_ugx
      - principal_ugx
      - reference
      - start_date
      - status
      - status_reason
      - term_months
      - total_interest_ugx
      - total_repayable_ugx
      - vehicle_id
      - vehicle_name
    ExportedPayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        reference:
          type: string
        agreement_id:
          type: string
          format: uuid
        method:
          $ref: '#/components/schemas/PaymentMethod'
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amount_ugx:
          type: integer
        excess_ugx:
          type: integer
        refund_due_ugx:
          type: integer
        vehicle_name:
          type: string
        buyer_name:
          type: string
        settled_at:
          type: string
          format: date-time
          nullable: true
        payer_phone:
          type: string
        provider_ref:
          type: string
        receipt_no:
          type: string
      required:
      - agreement_id
      - amount_ugx
      - buyer_name
      - created_at
      - excess_ugx
      - id
      - method
      - payer_phone
      - provider_ref
      - receipt_no
      - reference
      - refund_due_ugx
      - settled_at
      - status
      - vehicle_name
    FinancingStep:
      enum:
      - verify_identity
      - await_verification
      - choose_vehicle
      - await_offer
      - answer_offer
      - await_agreement
      type: string
    FinancingTerms:
      type: object
      properties:
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        min_deposit_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        max_term_months:
          type: integer
          maximum: 60
          minimum: 6
      required:
      - annual_rate_pct
      - max_term_months
      - min_deposit_pct
    FinancingTermsRequest:
      type: object
      properties:
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        min_deposit_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        max_term_months:
          type: integer
          maximum: 60
          minimum: 6
      required:
      - annual_rate_pct
      - max_term_months
      - min_deposit_pct
    Fuel:
      enum:
      - petrol
      - diesel
      - hybrid
      - electric
      type: string
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
        database:
          type: boolean
        redis:
          type: boolean
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/JobHealth'
      required:
      - database
      - jobs
      - redis
      - status
    HealthStatus:
      enum:
      - ok
      - jobs_stalled
      - unavailable
      type: string
    HiddenReason:
      enum:
      - sold
      - archived
      - company_not_verified
      - dealer_not_verified
      type: string
    Inspection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/InspectionStatus'
        scheduled_at:
          type: string
          format: date-time
        location_note:
          type: string
        vehicle_id:
          type: string
          format: uuid
        vehicle_name:
          type: string
        buyer_name:
          type: string
        company_name:
          type: string
      required:
      - buyer_name
      - company_name
      - created_at
      - id
      - location_note
      - scheduled_at
      - status
      - vehicle_id
      - vehicle_name
    InspectionDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/InspectionStatus'
        scheduled_at:
          type: string
          format: date-time
        location_note:
          type: string
        vehicle_id:
          type: string
          format: uuid
        vehicle_name:
          type: string
        buyer_name:
          type: string
        company_name:
          type: string
        buyer:
          $ref: '#/components/schemas/Buyer'
        company:
          $ref: '#/components/schemas/CompanyContact'
        next_statuses:
          type: array
          items:
            $ref: '#/components/schemas/InspectionStatus'
          readOnly: true
          description: The statuses to which the caller may move this inspection.
      required:
      - buyer
      - buyer_name
      - company
      - company_name
      - created_at
      - id
      - location_note
      - next_statuses
      - scheduled_at
      - status
      - vehicle_id
      - vehicle_name
    InspectionStatus:
      enum:
      - requested
      - confirmed
      - rescheduled
      - done
      - cancelled
      type: string
    InspectionTimeRequest:
      type: object
      properties:
        scheduled_at:
          type: string
          format: date-time
      required:
      - scheduled_at
    Instalment:
      type: object
      properties:
        number:
          type: integer
        due_date:
          type: string
          format: date
        amount_due_ugx:
          type: integer
        principal_ugx:
          type: integer
        interest_ugx:
          type: integer
        id:
          type: string
          format: uuid
        paid_ugx:
          type: integer
        status:
          $ref: '#/components/schemas/InstalmentStatus'
        days_overdue:
          type: integer
        payable_ugx:
          type: integer
          description: Everything unpaid up to and including this instalment.
      required:
      - amount_due_ugx
      - days_overdue
      - due_date
      - id
      - interest_ugx
      - number
      - paid_ugx
      - payable_ugx
      - principal_ugx
      - status
    InstalmentStatus:
      enum:
      - upcoming
      - due
      - overdue
      - partial
      - paid
      type: string
    JobHealth:
      type: object
      properties:
        name:
          type: string
        finished_at:
          type: string
          format: date-time
          nullable: true
        is_stalled:
          type: boolean
      required:
      - finished_at
      - is_stalled
      - name
    KycDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        submitted_at:
          type: string
          format: date-time
        user:
          $ref: '#/components/schemas/Person'
        doc_type:
          $ref: '#/components/schemas/DocumentType'
        status:
          $ref: '#/components/schemas/DocumentStatus'
        rejection_reason:
          type: string
      required:
      - doc_type
      - id
      - rejection_reason
      - status
      - submitted_at
      - user
    KycDocumentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        submitted_at:
          type: string
          format: date-time
        user:
          $ref: '#/components/schemas/Person'
        doc_type:
          $ref: '#/components/schemas/DocumentType'
        status:
          $ref: '#/components/schemas/DocumentStatus'
        rejection_reason:
          type: string
        doc_number:
          type: string
        front_image_url:
          type: string
        back_image_url:
          type: string
          nullable: true
        is_duplicate:
          type: boolean
          readOnly: true
          description: Whether another account has this number. Always false for the
            owner.
      required:
      - back_image_url
      - doc_number
      - doc_type
      - front_image_url
      - id
      - is_duplicate
      - rejection_reason
      - status
      - submitted_at
      - user
    KycStatus:
      enum:
      - none
      - pending
      - approved
      - rejected
      type: string
    Language:
      enum:
      - en
      - lg
      - sw
      type: string
    Listing:
      type: object
      properties:
        make:
          type: string
          maxLength: 40
        model:
          type: string
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        type:
          $ref: '#/components/schemas/VehicleType'
        price_ugx:
          type: integer
        mileage_km:
          type: integer
          maximum: 2000000
          minimum: 0
        transmission:
          $ref: '#/components/schemas/Transmission'
        fuel:
          $ref: '#/components/schemas/Fuel'
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/VehicleStatus'
        estimated_instalment_ugx:
          type: integer
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        dealer:
          $ref: '#/components/schemas/PublicDealer'
        hidden_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/HiddenReason'
          - $ref: '#/components/schemas/Null'
      required:
      - company_id
      - dealer
      - estimated_instalment_ugx
      - fuel
      - hidden_reason
      - id
      - make
      - mileage_km
      - model
      - price_ugx
      - status
      - thumbnail_url
      - transmission
      - type
      - year
    LoanCost:
      type: object
      properties:
        principal_ugx:
          type: integer
        instalment_ugx:
          type: integer
        total_repayable_ugx:
          type: integer
        total_interest_ugx:
          type: integer
      required:
      - instalment_ugx
      - principal_ugx
      - total_interest_ugx
      - total_repayable_ugx
    MakeOfferRequest:
      type: object
      properties:
        vehicle_id:
          type: string
          format: uuid
        price_ugx:
          type: integer
        deposit_ugx:
          type: integer
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        term_months:
          type: integer
          maximum: 60
          minimum: 6
      required:
      - annual_rate_pct
      - deposit_ugx
      - price_ugx
      - term_months
      - vehicle_id
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        author_role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        body:
          type: string
          maxLength: 1000
      required:
      - author_role
      - body
      - created_at
      - id
    MessageRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - body
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/NotificationKind'
        title:
          type: string
        body:
          type: string
        target_id:
          type: string
          format: uuid
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - created_at
      - id
      - kind
      - read_at
      - target_id
      - title
    NotificationKind:
      enum:
      - payment_reminder
      - instalment_overdue
      - agreement
      - payment_result
      - cash_request
      - payment_exception
      - kyc_status
      - kyc_review
      - consultation_reply
      - consultation_request
      - inspection
      - company_status
      - dealer_status
      type: string
    'Null':
      enum:
      - null
    Offer:
      type: object
      properties:
        vehicle_id:
          type: string
          format: uuid
        price_ugx:
          type: integer
        deposit_ugx:
          type: integer
        annual_rate_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,2})?$
        term_months:
          type: integer
          maximum: 60
          minimum: 6
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/OfferStatus'
        vehicle:
          $ref: '#/components/schemas/VehicleReference'
        cost:
          $ref: '#/components/schemas/LoanCost'
      required:
      - annual_rate_pct
      - cost
      - created_at
      - deposit_ugx
      - expires_at
      - id
      - price_ugx
      - status
      - term_months
      - vehicle
      - vehicle_id
    OfferStatus:
      enum:
      - open
      - accepted
      - declined
      - withdrawn
      - expired
      type: string
    PaginatedAgreementList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Agreement'
        next:
          type: string
          nullable: true
    PaginatedAuditEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEvent'
        next:
          type: string
          nullable: true
    PaginatedBuyerList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Buyer'
        next:
          type: string
          nullable: true
    PaginatedCompanyList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Company'
        next:
          type: string
          nullable: true
    PaginatedConsultationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Consultation'
        next:
          type: string
          nullable: true
    PaginatedDealerList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Dealer'
        next:
          type: string
          nullable: true
    PaginatedInspectionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Inspection'
        next:
          type: string
          nullable: true
    PaginatedKycDocumentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/KycDocument'
        next:
          type: string
          nullable: true
    PaginatedListingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedPaymentExceptionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PaymentException'
        next:
          type: string
          nullable: true
    PaginatedPaymentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        next:
          type: string
          nullable: true
    PaginatedReminderList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        next:
          type: string
          nullable: true
    PaginatedReviewList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        next:
          type: string
          nullable: true
    PaginatedStaffList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Staff'
        next:
          type: string
          nullable: true
    PaginatedVehicleCardList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VehicleCard'
        next:
          type: string
          nullable: true
    PaidInstalment:
      type: object
      properties:
        number:
          type: integer
        due_date:
          type: string
          format: date
        applied_ugx:
          type: integer
      required:
      - applied_ugx
      - due_date
      - number
    PatchedSaveVehicleRequest:
      type: object
      properties:
        make:
          type: string
          minLength: 1
          maxLength: 40
        model:
          type: string
          minLength: 1
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        type:
          $ref: '#/components/schemas/VehicleType'
        price_ugx:
          type: integer
        mileage_km:
          type: integer
          maximum: 2000000
          minimum: 0
        transmission:
          $ref: '#/components/schemas/Transmission'
        fuel:
          $ref: '#/components/schemas/Fuel'
        dealer_id:
          type: string
          format: uuid
    PatchedUpdateAccountRequest:
      type: object
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 100
        district:
          type: string
          maxLength: 60
        language:
          $ref: '#/components/schemas/Language'
        push_reminders:
          type: boolean
        push_updates:
          type: boolean
        sms_reminders:
          type: boolean
    PatchedUpdateCompanyRequest:
      type: object
      properties:
        support_phone:
          type: string
          minLength: 1
        address:
          type: string
          maxLength: 200
    PatchedUpdateReminderRequest:
      type: object
      properties:
        days_before:
          type: integer
          maximum: 7
          minimum: 0
        time_of_day:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: Kampala time.
        enabled:
          type: boolean
          default: true
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        reference:
          type: string
        agreement_id:
          type: string
          format: uuid
        method:
          $ref: '#/components/schemas/PaymentMethod'
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amount_ugx:
          type: integer
        excess_ugx:
          type: integer
        refund_due_ugx:
          type: integer
        vehicle_name:
          type: string
        buyer_name:
          type: string
      required:
      - agreement_id
      - amount_ugx
      - buyer_name
      - created_at
      - excess_ugx
      - id
      - method
      - reference
      - refund_due_ugx
      - status
      - vehicle_name
    PaymentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        reference:
          type: string
        agreement_id:
          type: string
          format: uuid
        method:
          $ref: '#/components/schemas/PaymentMethod'
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amount_ugx:
          type: integer
        excess_ugx:
          type: integer
        refund_due_ugx:
          type: integer
        vehicle_name:
          type: string
        buyer_name:
          type: string
        company:
          $ref: '#/components/schemas/CompanyContact'
        outstanding_ugx:
          type: integer
        refunded_ugx:
          type: integer
        settled_at:
          type: string
          format: date-time
          nullable: true
        payer_phone:
          type: string
        provider_ref:
          type: string
        receipt_no:
          type: string
        reversal_reason:
          type: string
        failure_message:
          type: string
          readOnly: true
        instalments:
          type: array
          items:
            $ref: '#/components/schemas/PaidInstalment'
          readOnly: true
      required:
      - agreement_id
      - amount_ugx
      - buyer_name
      - company
      - created_at
      - excess_ugx
      - failure_message
      - id
      - instalments
      - method
      - outstanding_ugx
      - payer_phone
      - provider_ref
      - receipt_no
      - reference
      - refund_due_ugx
      - refunded_ugx
      - reversal_reason
      - settled_at
      - status
      - vehicle_name
    PaymentException:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        kind:
          $ref: '#/components/schemas/ExceptionKind'
        reported_amount:
          type: string
        closed_at:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
        payment_id:
          type: string
          format: uuid
        payment_reference:
          type: string
        amount_ugx:
          type: integer
        excess_ugx:
          type: integer
        buyer_name:
          type: string
      required:
      - amount_ugx
      - buyer_name
      - closed_at
      - created_at
      - excess_ugx
      - id
      - kind
      - note
      - payment_id
      - payment_reference
      - reported_amount
    PaymentMethod:
      enum:
      - mobile_money
      - finflo
      - cash
      type: string
    PaymentOptions:
      type: object
      properties:
        methods:
          type: array
          items:
            $ref: '#/components/schemas/PaymentMethod'
        min_ugx:
          type: integer
        mobile_money_max_ugx:
          type: integer
        open_payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentSummary'
      required:
      - methods
      - min_ugx
      - mobile_money_max_ugx
      - open_payments
    PaymentStatus:
      enum:
      - initiated
      - pending
      - success
      - failed
      - awaiting_cash
      - cancelled
      - reversed
      type: string
    PaymentSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
        reference:
          type: string
        agreement_id:
          type: string
          format: uuid
        method:
          $ref: '#/components/schemas/PaymentMethod'
        status:
          $ref: '#/components/schemas/PaymentStatus'
        amount_ugx:
          type: integer
        excess_ugx:
          type: integer
        refund_due_ugx:
          type: integer
      required:
      - agreement_id
      - amount_ugx
      - created_at
      - excess_ugx
      - id
      - method
      - reference
      - refund_due_ugx
      - status
    Person:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
      required:
      - email
      - full_name
      - id
      - phone
    PersonalData:
      type: object
      properties:
        account:
          $ref: '#/components/schemas/Account'
        kyc_documents:
          type: array
          items:
            $ref: '#/components/schemas/KycDocumentDetail'
        consultations:
          type: array
          items:
            $ref: '#/components/schemas/ConsultationDetail'
        inspections:
          type: array
          items:
            $ref: '#/components/schemas/Inspection'
        agreements:
          type: array
          items:
            $ref: '#/components/schemas/ExportedAgreement'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/ExportedPayment'
        reminders:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        devices:
          type: array
          items:
            $ref: '#/components/schemas/Device'
      required:
      - account
      - agreements
      - consultations
      - devices
      - inspections
      - kyc_documents
      - notifications
      - payments
      - reminders
      - reviews
    Portfolio:
      type: object
      properties:
        agreement_count:
          type: integer
        outstanding_ugx:
          type: integer
        at_risk_ugx:
          type: integer
          description: The balance of agreements that are more than 30 days late.
        at_risk_pct:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,1})?$
        collected_this_month_ugx:
          type: integer
          description: Excess is not counted.
        due_this_month_ugx:
          type: integer
        arrears_by_age:
          type: array
          items:
            $ref: '#/components/schemas/ArrearsBucket'
        waiting:
          $ref: '#/components/schemas/WaitingWork'
      required:
      - agreement_count
      - arrears_by_age
      - at_risk_pct
      - at_risk_ugx
      - collected_this_month_ugx
      - due_this_month_ugx
      - outstanding_ugx
      - waiting
    Progress:
      type: object
      properties:
        step:
          $ref: '#/components/schemas/FinancingStep'
        consultation_id:
          type: string
          format: uuid
          nullable: true
      required:
      - consultation_id
      - step
    PublicCompany:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        support_phone:
          type: string
        address:
          type: string
        verified:
          type: boolean
        licence_number:
          type: string
        rating_avg:
          type: string
          format: decimal
          pattern: ^-?\d{0,1}(?:\.\d{0,1})?$
          nullable: true
        rating_count:
          type: integer
      required:
      - address
      - id
      - licence_number
      - name
      - rating_avg
      - rating_count
      - support_phone
      - verified
    PublicDealer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        verified:
          type: boolean
      required:
      - id
      - name
      - verified
    Quote:
      type: object
      properties:
        principal_ugx:
          type: integer
        instalment_ugx:
          type: integer
        total_repayable_ugx:
          type: integer
        total_interest_ugx:
          type: integer
        instalments:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRow'
      required:
      - instalment_ugx
      - instalments
      - principal_ugx
      - total_interest_ugx
      - total_repayable_ugx
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    RecordCashRequest:
      type: object
      properties:
        agreement_id:
          type: string
          format: uuid
        amount_ugx:
          type: integer
        receipt_no:
          type: string
          minLength: 1
          maxLength: 40
        payment_id:
          type: string
          format: uuid
          nullable: true
          description: The buyer's cash request, if there is one.
      required:
      - agreement_id
      - amount_ugx
      - receipt_no
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    Reminder:
      type: object
      properties:
        days_before:
          type: integer
          maximum: 7
          minimum: 0
        time_of_day:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: Kampala time.
        enabled:
          type: boolean
          default: true
        id:
          type: string
          format: uuid
          readOnly: true
        agreement_id:
          type: string
          format: uuid
        vehicle_name:
          type: string
          readOnly: true
      required:
      - agreement_id
      - days_before
      - id
      - time_of_day
      - vehicle_name
    ReminderRequest:
      type: object
      properties:
        days_before:
          type: integer
          maximum: 7
          minimum: 0
        time_of_day:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          description: Kampala time.
        enabled:
          type: boolean
          default: true
        agreement_id:
          type: string
          format: uuid
      required:
      - agreement_id
      - days_before
      - time_of_day
    Review:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        author_name:
          type: string
          readOnly: true
        stars:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          default: ''
          maxLength: 500
      required:
      - author_name
      - created_at
      - id
      - stars
    ReviewRequest:
      type: object
      properties:
        stars:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          default: ''
          maxLength: 500
      required:
      - stars
    Role:
      enum:
      - buyer
      - agent
      - reviewer
      type: string
    SaveVehicleRequest:
      type: object
      properties:
        make:
          type: string
          minLength: 1
          maxLength: 40
        model:
          type: string
          minLength: 1
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        type:
          $ref: '#/components/schemas/VehicleType'
        price_ugx:
          type: integer
        mileage_km:
          type: integer
          maximum: 2000000
          minimum: 0
        transmission:
          $ref: '#/components/schemas/Transmission'
        fuel:
          $ref: '#/components/schemas/Fuel'
        dealer_id:
          type: string
          format: uuid
      required:
      - dealer_id
      - fuel
      - make
      - mileage_km
      - model
      - price_ugx
      - transmission
      - type
      - year
    ScheduleRow:
      type: object
      properties:
        number:
          type: integer
        due_date:
          type: string
          format: date
        amount_due_ugx:
          type: integer
        principal_ugx:
          type: integer
        interest_ugx:
          type: integer
      required:
      - amount_due_ugx
      - due_date
      - interest_ugx
      - number
      - principal_ugx
    SendCodeRequest:
      type: object
      properties:
        contact:
          type: string
          minLength: 1
          maxLength: 254
      required:
      - contact
    SentCode:
      type: object
      properties:
        contact:
          type: string
          description: The contact in its normalised form.
      required:
      - contact
    Staff:
      type: object
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        role:
          $ref: '#/components/schemas/Role'
        company_id:
          type: string
          format: uuid
          nullable: true
      required:
      - company_id
      - email
      - full_name
      - id
      - phone
      - role
    SubmitDocumentRequest:
      type: object
      properties:
        doc_type:
          $ref: '#/components/schemas/DocumentType'
        doc_number:
          type: string
          minLength: 1
          maxLength: 60
        front_image:
          type: string
          format: binary
        back_image:
          type: string
          format: binary
      required:
      - doc_number
      - doc_type
      - front_image
    SupportContacts:
      type: object
      properties:
        email:
          type: string
        whatsapp:
          type: string
      required:
      - email
      - whatsapp
    Transmission:
      enum:
      - automatic
      - manual
      type: string
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UploadPhotoRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
      required:
      - photo
    VehicleCard:
      type: object
      properties:
        make:
          type: string
          maxLength: 40
        model:
          type: string
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        type:
          $ref: '#/components/schemas/VehicleType'
        price_ugx:
          type: integer
        mileage_km:
          type: integer
          maximum: 2000000
          minimum: 0
        transmission:
          $ref: '#/components/schemas/Transmission'
        fuel:
          $ref: '#/components/schemas/Fuel'
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/VehicleStatus'
        estimated_instalment_ugx:
          type: integer
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        company_name:
          type: string
        rating_avg:
          type: string
          nullable: true
        annual_rate_pct:
          type: string
          nullable: true
        min_deposit_pct:
          type: string
          nullable: true
        max_term_months:
          type: integer
          nullable: true
      required:
      - annual_rate_pct
      - company_id
      - company_name
      - estimated_instalment_ugx
      - fuel
      - id
      - make
      - max_term_months
      - mileage_km
      - min_deposit_pct
      - model
      - price_ugx
      - rating_avg
      - status
      - thumbnail_url
      - transmission
      - type
      - year
    VehicleDetail:
      type: object
      properties:
        make:
          type: string
          maxLength: 40
        model:
          type: string
          maxLength: 60
        year:
          type: integer
          minimum: 1950
        type:
          $ref: '#/components/schemas/VehicleType'
        price_ugx:
          type: integer
        mileage_km:
          type: integer
          maximum: 2000000
          minimum: 0
        transmission:
          $ref: '#/components/schemas/Transmission'
        fuel:
          $ref: '#/components/schemas/Fuel'
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/VehicleStatus'
        estimated_instalment_ugx:
          type: integer
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        dealer:
          $ref: '#/components/schemas/PublicDealer'
        hidden_reason:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/HiddenReason'
          - $ref: '#/components/schemas/Null'
        company:
          $ref: '#/components/schemas/PublicCompany'
        financing_terms:
          allOf:
          - $ref: '#/components/schemas/FinancingTerms'
          nullable: true
        min_deposit_ugx:
          type: integer
          nullable: true
          readOnly: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/VehiclePhoto'
          description: The cover comes first.
      required:
      - company
      - company_id
      - dealer
      - estimated_instalment_ugx
      - financing_terms
      - fuel
      - hidden_reason
      - id
      - make
      - mileage_km
      - min_deposit_ugx
      - model
      - photos
      - price_ugx
      - status
      - thumbnail_url
      - transmission
      - type
      - year
    VehiclePhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnail_url:
          type: string
      required:
      - id
      - thumbnail_url
      - url
    VehicleReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        price_ugx:
          type: integer
        status:
          $ref: '#/components/schemas/VehicleStatus'
      required:
      - id
      - name
      - price_ugx
      - status
    VehicleStatus:
      enum:
      - listed
      - reserved
      - sold
      - archived
      type: string
    VehicleType:
      enum:
      - sedan
      - suv
      - pickup
      - van
      - truck
      - hatchback
      type: string
    Verification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/VerificationStatus'
        status_reason:
          type: string
        verified:
          type: boolean
      required:
      - id
      - status
      - status_reason
      - verified
    VerificationStatus:
      enum:
      - pending
      - verified
      - rejected
      - suspended
      type: string
    VerifyCodeRequest:
      type: object
      properties:
        contact:
          type: string
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
      - contact
    WaitingWork:
      type: object
      properties:
        consultation_count:
          type: integer
        inspection_count:
          type: integer
        cash_request_count:
          type: integer
        exception_count:
          type: integer
      required:
      - cash_request_count
      - consultation_count
      - exception_count
      - inspection_count
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
      - fields
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: A refused or failed request. `message` and `fields` are for the
        user.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
