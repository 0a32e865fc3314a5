// Generated from backend/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/agreements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["agreements_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["agreements_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agreements/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["agreements_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agreements/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["agreements_cancel_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agreements/{id}/default": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["agreements_default_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agreements/{id}/handover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["agreements_handover_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agreements/{id}/payment-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["agreements_payment_options_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agreements/{id}/statement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["agreements_statement_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["audit_events_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_code_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_refresh_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_sign_out_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["auth_verify_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cash-receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cash_receipts_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["companies_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["companies_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["companies_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        patch: operations["companies_partial_update"];
        trace?: never;
    };
    "/companies/{id}/agents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["companies_agents_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["companies_agents_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/agents/{agent_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        delete: operations["companies_agents_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/financing-terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["companies_financing_terms_update"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["companies_profile_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["companies_reject_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["companies_reviews_list"];
        put?: never;
        /** @description A buyer's second review of a company edits the first. */
        post: operations["companies_reviews_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["companies_suspend_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["companies_verify_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["consultations_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["consultations_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_close_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_decline_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_messages_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}/offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_offers_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}/offers/{offer_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_offers_accept_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/consultations/{id}/offers/{offer_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["consultations_offers_decline_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["dashboard_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["dealers_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["dealers_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["dealers_reject_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers/{id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["dealers_suspend_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers/{id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["dealers_verify_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["devices_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/eligible-buyers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description KYC-approved buyers who have sent the company a consultation or inspection request. */
        get: operations["eligible_buyers_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["health_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["inspections_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["inspections_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["inspections_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["inspections_cancel_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["inspections_complete_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description An agent confirms the requested time, or the buyer accepts a rescheduled one. */
        post: operations["inspections_confirm_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inspections/{id}/reschedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["inspections_reschedule_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/kyc/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A buyer's own documents, or the reviewers' queue of pending ones, oldest first. */
        get: operations["kyc_documents_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["kyc_documents_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/kyc/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["kyc_documents_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/kyc/documents/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["kyc_documents_approve_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/kyc/documents/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["kyc_documents_reject_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The company's vehicles, including those that buyers cannot see. */
        get: operations["listings_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["me_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["me_partial_update"];
        trace?: never;
    };
    "/me/contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["me_contact_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/contact/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["me_contact_code_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion-request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["me_deletion_request_retrieve"];
        put?: never;
        post: operations["me_deletion_request_create"];
        delete: operations["me_deletion_request_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["me_export_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/privacy-consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["me_privacy_consent_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Sign out on every device. */
        delete: operations["me_sessions_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["media_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["notifications_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["notifications_read_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read-all": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["notifications_read_all_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["notifications_unread_count_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payment-exceptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["payment_exceptions_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payment-exceptions/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["payment_exceptions_close_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["payments_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["payments_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["payments_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["payments_cancel_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["payments_receipt_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["payments_reverse_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ping": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The app's reachability probe. */
        get: operations["ping_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/providers/{name}/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["providers_callback_update"];
        post: operations["providers_callback_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["quotes_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["reminders_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["reminders_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        delete: operations["reminders_destroy"];
        options?: never;
        head?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        patch: operations["reminders_partial_update"];
        trace?: never;
    };
    "/reports/collections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["reports_collections_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/loan-book": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["reports_loan_book_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/portfolio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["reports_portfolio_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["support_retrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["vehicles_list"];
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["vehicles_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        get: operations["vehicles_retrieve"];
        put?: never;
        post?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        delete: operations["vehicles_destroy"];
        options?: never;
        head?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        patch: operations["vehicles_partial_update"];
        trace?: never;
    };
    "/vehicles/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["vehicles_photos_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        delete: operations["vehicles_photos_destroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}/photos/{photo_id}/cover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description This is the magic.
         *
         *     Overrides `.as_view()` so that it takes an `actions` keyword that performs
         *     the binding of HTTP methods to actions on the Resource.
         *
         *     For example, to create a concrete view binding the 'GET' and 'POST' methods
         *     to the 'list' and 'create' actions...
         *
         *     view = MyViewSet.as_view({'get': 'list', 'post': 'create'})
         */
        post: operations["vehicles_photos_cover_create"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AccessToken: {
            access: string;
        };
        Account: {
            /** Format: uuid */
            id: string;
            full_name: string;
            phone: string | null;
            email: string | null;
            kyc_status: components["schemas"]["KycStatus"];
            role: components["schemas"]["Role"];
            /** Format: uuid */
            company_id: string | null;
            district: string;
            language: components["schemas"]["Language"];
            push_reminders: boolean;
            push_updates: boolean;
            sms_reminders: boolean;
            /** Format: date-time */
            privacy_consent_at: string | null;
            /** Format: date-time */
            deletion_requested_at: string | null;
        };
        AddStaffRequest: {
            contact: string;
            full_name: string;
        };
        Agreement: {
            /** Format: uuid */
            id: string;
            reference: string;
            status: components["schemas"]["AgreementStatus"];
            vehicle_name: string;
            buyer_name: string;
            company_name: string;
            total_repayable_ugx: number;
            paid_ugx: number;
            outstanding_ugx: number;
            /** Format: date */
            next_due_date: string | null;
            next_due_ugx: number;
            arrears_ugx: number;
            pay_now_ugx: number;
            days_overdue: number;
        };
        AgreementDetail: {
            /** Format: uuid */
            id: string;
            reference: string;
            status: components["schemas"]["AgreementStatus"];
            vehicle_name: string;
            buyer_name: string;
            company_name: string;
            total_repayable_ugx: number;
            paid_ugx: number;
            outstanding_ugx: number;
            /** Format: date */
            next_due_date: string | null;
            next_due_ugx: number;
            arrears_ugx: number;
            pay_now_ugx: number;
            days_overdue: number;
            principal_ugx: number;
            instalment_ugx: number;
            total_interest_ugx: number;
            /** Format: date-time */
            created_at: string;
            buyer: components["schemas"]["Buyer"];
            company: components["schemas"]["CompanyContact"];
            /** Format: uuid */
            vehicle_id: string;
            deposit_ugx: number;
            /** Format: decimal */
            annual_rate_pct: string;
            term_months: number;
            /** Format: date */
            start_date: string;
            status_reason: string;
            /** Format: date-time */
            handed_over_at: string | null;
            can_default: boolean;
            readonly instalments: components["schemas"]["Instalment"][];
        };
        /** @enum {string} */
        AgreementStatus: "active" | "completed" | "defaulted" | "cancelled";
        ArrearsBucket: {
            min_days: number;
            max_days: number | null;
            arrears_ugx: number;
        };
        /** @enum {string} */
        AuditAction: "kyc_opened" | "kyc_approved" | "kyc_rejected" | "company_created" | "company_updated" | "dealer_created" | "business_verified" | "business_rejected" | "business_suspended" | "agent_added" | "agent_removed" | "terms_published" | "vehicle_created" | "vehicle_updated" | "vehicle_deleted" | "photos_changed" | "consultation_replied" | "consultation_closed" | "consultation_declined" | "offer_made" | "inspection_confirmed" | "inspection_rescheduled" | "inspection_done" | "inspection_cancelled" | "agreement_created" | "agreement_cancelled" | "agreement_defaulted" | "handover_recorded" | "cash_recorded" | "cash_reversed" | "exception_closed" | "collections_exported" | "loan_book_exported";
        AuditEvent: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            /** Format: uuid */
            actor_id: string;
            actor_name: string;
            action: components["schemas"]["AuditAction"];
            /** Format: uuid */
            target_id: string;
            target_label: string;
        };
        Buyer: {
            /** Format: uuid */
            id: string;
            full_name: string;
            phone: string | null;
            email: string | null;
            kyc_status: components["schemas"]["KycStatus"];
        };
        CloseExceptionRequest: {
            note: string;
        };
        Company: {
            /** Format: uuid */
            id: string;
            name: string;
            support_phone: string;
            address: string;
            verified: boolean;
            licence_number: string;
            /** Format: decimal */
            rating_avg: string | null;
            rating_count: number;
            status: components["schemas"]["VerificationStatus"];
            status_reason: string;
        };
        CompanyContact: {
            /** Format: uuid */
            id: string;
            name: string;
            support_phone: string;
            address: string;
        };
        CompanyProfile: {
            company: components["schemas"]["PublicCompany"];
            financing_terms: components["schemas"]["FinancingTerms"] | null;
            can_review: boolean;
            own_review: components["schemas"]["Review"] | null;
        };
        Consultation: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            status: components["schemas"]["ConsultationStatus"];
            needs_reply: boolean;
            message: string;
            /** @description The company's latest message, or empty. */
            reply: string;
            buyer_name: string;
            company_name: string;
            vehicle_name: string | null;
        };
        ConsultationDetail: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            status: components["schemas"]["ConsultationStatus"];
            needs_reply: boolean;
            message: string;
            /** @description The company's latest message, or empty. */
            reply: string;
            buyer_name: string;
            company_name: string;
            vehicle_name: string | null;
            buyer: components["schemas"]["Buyer"];
            company: components["schemas"]["CompanyContact"];
            vehicle: components["schemas"]["VehicleReference"] | null;
            channel: components["schemas"]["ContactChannel"];
            budget_ugx: number | null;
            /** Format: date-time */
            replied_at: string | null;
            decline_reason: string;
            messages: components["schemas"]["Message"][];
            offers: components["schemas"]["Offer"][];
        };
        /** @enum {string} */
        ConsultationStatus: "requested" | "replied" | "closed";
        /** @enum {string} */
        ContactChannel: "call" | "whatsapp" | "in_app";
        CreateAgreementRequest: {
            principal_ugx: number;
            /** Format: decimal */
            annual_rate_pct: string;
            term_months: number;
            /** Format: date */
            start_date?: string;
            /** Format: uuid */
            buyer_id: string;
            /** Format: uuid */
            vehicle_id: string;
            /** @description Paid outside the schedule. */
            deposit_ugx?: number;
        };
        CreateCompanyRequest: {
            support_phone: string;
            address?: string;
            name: string;
            licence_number?: string;
        };
        CreateConsultationRequest: {
            /** Format: uuid */
            company_id: string;
            /** Format: uuid */
            vehicle_id?: string | null;
            message: string;
            channel: components["schemas"]["ContactChannel"];
            budget_ugx?: number | null;
        };
        CreateDealerRequest: {
            name: string;
        };
        CreateInspectionRequest: {
            /** Format: date-time */
            scheduled_at: string;
            /** Format: uuid */
            vehicle_id: string;
            location_note?: string;
        };
        CreatePaymentRequest: {
            /** Format: uuid */
            agreement_id: string;
            amount_ugx: number;
            method: components["schemas"]["PaymentMethod"];
            payer_phone?: string | null;
            /** Format: uuid */
            instalment_id?: string | null;
        };
        Credentials: {
            access: string;
            refresh: string;
            user: components["schemas"]["Account"];
        };
        Dashboard: {
            kyc_status: components["schemas"]["KycStatus"];
            agreements: components["schemas"]["Agreement"][];
            recent_payments: components["schemas"]["PaymentSummary"][];
            progress: components["schemas"]["Progress"] | null;
        };
        Dealer: {
            /** Format: uuid */
            id: string;
            name: string;
            verified: boolean;
            status: components["schemas"]["VerificationStatus"];
            status_reason: string;
            /** Format: uuid */
            company_id: string;
            company_name: string;
        };
        DeletionStatus: {
            /** Format: date-time */
            requested_at: string;
            can_withdraw: boolean;
            /**
             * Format: date-time
             * @description The request can be withdrawn until then. KYC documents are erased then.
             */
            erase_after: string;
            /** @description If true, the rest of the account is erased when its agreements close. */
            has_unsettled_money: boolean;
        };
        Device: {
            /** Format: uuid */
            readonly id: string;
            push_token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        /** @enum {string} */
        DevicePlatform: "android" | "ios";
        DeviceRequest: {
            push_token: string;
            platform: components["schemas"]["DevicePlatform"];
        };
        /** @enum {string} */
        DocumentStatus: "pending" | "approved" | "rejected";
        /** @enum {string} */
        DocumentType: "national_id" | "driving_licence" | "passport";
        /** @enum {string} */
        ExceptionKind: "refund_due" | "amount_mismatch";
        ExportedAgreement: {
            /** Format: uuid */
            id: string;
            reference: string;
            status: components["schemas"]["AgreementStatus"];
            vehicle_name: string;
            buyer_name: string;
            company_name: string;
            total_repayable_ugx: number;
            paid_ugx: number;
            outstanding_ugx: number;
            /** Format: date */
            next_due_date: string | null;
            next_due_ugx: number;
            arrears_ugx: number;
            pay_now_ugx: number;
            days_overdue: number;
            principal_ugx: number;
            instalment_ugx: number;
            total_interest_ugx: number;
            /** Format: date-time */
            created_at: string;
            buyer: components["schemas"]["Buyer"];
            company: components["schemas"]["CompanyContact"];
            /** Format: uuid */
            vehicle_id: string;
            deposit_ugx: number;
            /** Format: decimal */
            annual_rate_pct: string;
            term_months: number;
            /** Format: date */
            start_date: string;
            status_reason: string;
            /** Format: date-time */
            handed_over_at: string | null;
            instalments: components["schemas"]["ScheduleRow"][];
        };
        ExportedPayment: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            reference: string;
            /** Format: uuid */
            agreement_id: string;
            method: components["schemas"]["PaymentMethod"];
            status: components["schemas"]["PaymentStatus"];
            amount_ugx: number;
            excess_ugx: number;
            refund_due_ugx: number;
            vehicle_name: string;
            buyer_name: string;
            /** Format: date-time */
            settled_at: string | null;
            payer_phone: string;
            provider_ref: string;
            receipt_no: string;
        };
        /** @enum {string} */
        FinancingStep: "verify_identity" | "await_verification" | "choose_vehicle" | "await_offer" | "answer_offer" | "await_agreement";
        FinancingTerms: {
            /** Format: decimal */
            annual_rate_pct: string;
            /** Format: decimal */
            min_deposit_pct: string;
            max_term_months: number;
        };
        FinancingTermsRequest: {
            /** Format: decimal */
            annual_rate_pct: string;
            /** Format: decimal */
            min_deposit_pct: string;
            max_term_months: number;
        };
        /** @enum {string} */
        Fuel: "petrol" | "diesel" | "hybrid" | "electric";
        Health: {
            status: components["schemas"]["HealthStatus"];
            database: boolean;
            redis: boolean;
            jobs: components["schemas"]["JobHealth"][];
        };
        /** @enum {string} */
        HealthStatus: "ok" | "jobs_stalled" | "unavailable";
        /** @enum {string} */
        HiddenReason: "sold" | "archived" | "company_not_verified" | "dealer_not_verified";
        Inspection: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            status: components["schemas"]["InspectionStatus"];
            /** Format: date-time */
            scheduled_at: string;
            location_note: string;
            /** Format: uuid */
            vehicle_id: string;
            vehicle_name: string;
            buyer_name: string;
            company_name: string;
        };
        InspectionDetail: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            status: components["schemas"]["InspectionStatus"];
            /** Format: date-time */
            scheduled_at: string;
            location_note: string;
            /** Format: uuid */
            vehicle_id: string;
            vehicle_name: string;
            buyer_name: string;
            company_name: string;
            buyer: components["schemas"]["Buyer"];
            company: components["schemas"]["CompanyContact"];
            /** @description The statuses to which the caller may move this inspection. */
            readonly next_statuses: components["schemas"]["InspectionStatus"][];
        };
        /** @enum {string} */
        InspectionStatus: "requested" | "confirmed" | "rescheduled" | "done" | "cancelled";
        InspectionTimeRequest: {
            /** Format: date-time */
            scheduled_at: string;
        };
        Instalment: {
            number: number;
            /** Format: date */
            due_date: string;
            amount_due_ugx: number;
            principal_ugx: number;
            interest_ugx: number;
            /** Format: uuid */
            id: string;
            paid_ugx: number;
            status: components["schemas"]["InstalmentStatus"];
            days_overdue: number;
            /** @description Everything unpaid up to and including this instalment. */
            payable_ugx: number;
        };
        /** @enum {string} */
        InstalmentStatus: "upcoming" | "due" | "overdue" | "partial" | "paid";
        JobHealth: {
            name: string;
            /** Format: date-time */
            finished_at: string | null;
            is_stalled: boolean;
        };
        KycDocument: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            submitted_at: string;
            user: components["schemas"]["Person"];
            doc_type: components["schemas"]["DocumentType"];
            status: components["schemas"]["DocumentStatus"];
            rejection_reason: string;
        };
        KycDocumentDetail: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            submitted_at: string;
            user: components["schemas"]["Person"];
            doc_type: components["schemas"]["DocumentType"];
            status: components["schemas"]["DocumentStatus"];
            rejection_reason: string;
            doc_number: string;
            front_image_url: string;
            back_image_url: string | null;
            /** @description Whether another account has this number. Always false for the owner. */
            readonly is_duplicate: boolean;
        };
        /** @enum {string} */
        KycStatus: "none" | "pending" | "approved" | "rejected";
        /** @enum {string} */
        Language: "en" | "lg" | "sw";
        Listing: {
            make: string;
            model: string;
            year: number;
            type: components["schemas"]["VehicleType"];
            price_ugx: number;
            mileage_km: number;
            transmission: components["schemas"]["Transmission"];
            fuel: components["schemas"]["Fuel"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            company_id: string;
            status: components["schemas"]["VehicleStatus"];
            estimated_instalment_ugx: number | null;
            thumbnail_url: string | null;
            dealer: components["schemas"]["PublicDealer"];
            hidden_reason: (components["schemas"]["HiddenReason"] | components["schemas"]["Null"]) | null;
        };
        LoanCost: {
            principal_ugx: number;
            instalment_ugx: number;
            total_repayable_ugx: number;
            total_interest_ugx: number;
        };
        MakeOfferRequest: {
            /** Format: uuid */
            vehicle_id: string;
            price_ugx: number;
            deposit_ugx: number;
            /** Format: decimal */
            annual_rate_pct: string;
            term_months: number;
        };
        Message: {
            /** Format: uuid */
            readonly id: string;
            /** Format: date-time */
            readonly created_at: string;
            readonly author_role: components["schemas"]["Role"];
            body: string;
        };
        MessageRequest: {
            body: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            kind: components["schemas"]["NotificationKind"];
            title: string;
            body: string;
            /** Format: uuid */
            target_id: string;
            /** Format: date-time */
            read_at: string | null;
        };
        /** @enum {string} */
        NotificationKind: "payment_reminder" | "instalment_overdue" | "agreement" | "payment_result" | "cash_request" | "payment_exception" | "kyc_status" | "kyc_review" | "consultation_reply" | "consultation_request" | "inspection" | "company_status" | "dealer_status";
        /** @enum {unknown} */
        Null: null;
        Offer: {
            /** Format: uuid */
            vehicle_id: string;
            price_ugx: number;
            deposit_ugx: number;
            /** Format: decimal */
            annual_rate_pct: string;
            term_months: number;
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            /** Format: date-time */
            expires_at: string;
            status: components["schemas"]["OfferStatus"];
            vehicle: components["schemas"]["VehicleReference"];
            cost: components["schemas"]["LoanCost"];
        };
        /** @enum {string} */
        OfferStatus: "open" | "accepted" | "declined" | "withdrawn" | "expired";
        PaginatedAgreementList: {
            results: components["schemas"]["Agreement"][];
            next: string | null;
        };
        PaginatedAuditEventList: {
            results: components["schemas"]["AuditEvent"][];
            next: string | null;
        };
        PaginatedBuyerList: {
            results: components["schemas"]["Buyer"][];
            next: string | null;
        };
        PaginatedCompanyList: {
            results: components["schemas"]["Company"][];
            next: string | null;
        };
        PaginatedConsultationList: {
            results: components["schemas"]["Consultation"][];
            next: string | null;
        };
        PaginatedDealerList: {
            results: components["schemas"]["Dealer"][];
            next: string | null;
        };
        PaginatedInspectionList: {
            results: components["schemas"]["Inspection"][];
            next: string | null;
        };
        PaginatedKycDocumentList: {
            results: components["schemas"]["KycDocument"][];
            next: string | null;
        };
        PaginatedListingList: {
            results: components["schemas"]["Listing"][];
            next: string | null;
        };
        PaginatedNotificationList: {
            results: components["schemas"]["Notification"][];
            next: string | null;
        };
        PaginatedPaymentExceptionList: {
            results: components["schemas"]["PaymentException"][];
            next: string | null;
        };
        PaginatedPaymentList: {
            results: components["schemas"]["Payment"][];
            next: string | null;
        };
        PaginatedReminderList: {
            results: components["schemas"]["Reminder"][];
            next: string | null;
        };
        PaginatedReviewList: {
            results: components["schemas"]["Review"][];
            next: string | null;
        };
        PaginatedStaffList: {
            results: components["schemas"]["Staff"][];
            next: string | null;
        };
        PaginatedVehicleCardList: {
            results: components["schemas"]["VehicleCard"][];
            next: string | null;
        };
        PaidInstalment: {
            number: number;
            /** Format: date */
            due_date: string;
            applied_ugx: number;
        };
        PatchedSaveVehicleRequest: {
            make?: string;
            model?: string;
            year?: number;
            type?: components["schemas"]["VehicleType"];
            price_ugx?: number;
            mileage_km?: number;
            transmission?: components["schemas"]["Transmission"];
            fuel?: components["schemas"]["Fuel"];
            /** Format: uuid */
            dealer_id?: string;
        };
        PatchedUpdateAccountRequest: {
            full_name?: string;
            district?: string;
            language?: components["schemas"]["Language"];
            push_reminders?: boolean;
            push_updates?: boolean;
            sms_reminders?: boolean;
        };
        PatchedUpdateCompanyRequest: {
            support_phone?: string;
            address?: string;
        };
        PatchedUpdateReminderRequest: {
            days_before?: number;
            /** @description Kampala time. */
            time_of_day?: string;
            /** @default true */
            enabled: boolean;
        };
        Payment: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            reference: string;
            /** Format: uuid */
            agreement_id: string;
            method: components["schemas"]["PaymentMethod"];
            status: components["schemas"]["PaymentStatus"];
            amount_ugx: number;
            excess_ugx: number;
            refund_due_ugx: number;
            vehicle_name: string;
            buyer_name: string;
        };
        PaymentDetail: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            reference: string;
            /** Format: uuid */
            agreement_id: string;
            method: components["schemas"]["PaymentMethod"];
            status: components["schemas"]["PaymentStatus"];
            amount_ugx: number;
            excess_ugx: number;
            refund_due_ugx: number;
            vehicle_name: string;
            buyer_name: string;
            company: components["schemas"]["CompanyContact"];
            outstanding_ugx: number;
            refunded_ugx: number;
            /** Format: date-time */
            settled_at: string | null;
            payer_phone: string;
            provider_ref: string;
            receipt_no: string;
            reversal_reason: string;
            readonly failure_message: string;
            readonly instalments: components["schemas"]["PaidInstalment"][];
        };
        PaymentException: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            kind: components["schemas"]["ExceptionKind"];
            reported_amount: string;
            /** Format: date-time */
            closed_at: string | null;
            note: string;
            /** Format: uuid */
            payment_id: string;
            payment_reference: string;
            amount_ugx: number;
            excess_ugx: number;
            buyer_name: string;
        };
        /** @enum {string} */
        PaymentMethod: "mobile_money" | "finflo" | "cash";
        PaymentOptions: {
            methods: components["schemas"]["PaymentMethod"][];
            min_ugx: number;
            mobile_money_max_ugx: number;
            open_payments: components["schemas"]["PaymentSummary"][];
        };
        /** @enum {string} */
        PaymentStatus: "initiated" | "pending" | "success" | "failed" | "awaiting_cash" | "cancelled" | "reversed";
        PaymentSummary: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            created_at: string;
            reference: string;
            /** Format: uuid */
            agreement_id: string;
            method: components["schemas"]["PaymentMethod"];
            status: components["schemas"]["PaymentStatus"];
            amount_ugx: number;
            excess_ugx: number;
            refund_due_ugx: number;
        };
        Person: {
            /** Format: uuid */
            id: string;
            full_name: string;
            phone: string | null;
            email: string | null;
        };
        PersonalData: {
            account: components["schemas"]["Account"];
            kyc_documents: components["schemas"]["KycDocumentDetail"][];
            consultations: components["schemas"]["ConsultationDetail"][];
            inspections: components["schemas"]["Inspection"][];
            agreements: components["schemas"]["ExportedAgreement"][];
            payments: components["schemas"]["ExportedPayment"][];
            reminders: components["schemas"]["Reminder"][];
            reviews: components["schemas"]["Review"][];
            notifications: components["schemas"]["Notification"][];
            devices: components["schemas"]["Device"][];
        };
        Portfolio: {
            agreement_count: number;
            outstanding_ugx: number;
            /** @description The balance of agreements that are more than 30 days late. */
            at_risk_ugx: number;
            /** Format: decimal */
            at_risk_pct: string;
            /** @description Excess is not counted. */
            collected_this_month_ugx: number;
            due_this_month_ugx: number;
            arrears_by_age: components["schemas"]["ArrearsBucket"][];
            waiting: components["schemas"]["WaitingWork"];
        };
        Progress: {
            step: components["schemas"]["FinancingStep"];
            /** Format: uuid */
            consultation_id: string | null;
        };
        PublicCompany: {
            /** Format: uuid */
            id: string;
            name: string;
            support_phone: string;
            address: string;
            verified: boolean;
            licence_number: string;
            /** Format: decimal */
            rating_avg: string | null;
            rating_count: number;
        };
        PublicDealer: {
            /** Format: uuid */
            id: string;
            name: string;
            verified: boolean;
        };
        Quote: {
            principal_ugx: number;
            instalment_ugx: number;
            total_repayable_ugx: number;
            total_interest_ugx: number;
            instalments: components["schemas"]["ScheduleRow"][];
        };
        ReasonRequest: {
            reason: string;
        };
        RecordCashRequest: {
            /** Format: uuid */
            agreement_id: string;
            amount_ugx: number;
            receipt_no: string;
            /**
             * Format: uuid
             * @description The buyer's cash request, if there is one.
             */
            payment_id?: string | null;
        };
        RefreshTokenRequest: {
            refresh: string;
        };
        Reminder: {
            days_before: number;
            /** @description Kampala time. */
            time_of_day: string;
            /** @default true */
            enabled: boolean;
            /** Format: uuid */
            readonly id: string;
            /** Format: uuid */
            agreement_id: string;
            readonly vehicle_name: string;
        };
        ReminderRequest: {
            days_before: number;
            /** @description Kampala time. */
            time_of_day: string;
            /** @default true */
            enabled: boolean;
            /** Format: uuid */
            agreement_id: string;
        };
        Review: {
            /** Format: uuid */
            readonly id: string;
            /** Format: date-time */
            readonly created_at: string;
            readonly author_name: string;
            stars: number;
            /** @default  */
            comment: string;
        };
        ReviewRequest: {
            stars: number;
            /** @default  */
            comment: string;
        };
        /** @enum {string} */
        Role: "buyer" | "agent" | "reviewer";
        SaveVehicleRequest: {
            make: string;
            model: string;
            year: number;
            type: components["schemas"]["VehicleType"];
            price_ugx: number;
            mileage_km: number;
            transmission: components["schemas"]["Transmission"];
            fuel: components["schemas"]["Fuel"];
            /** Format: uuid */
            dealer_id: string;
        };
        ScheduleRow: {
            number: number;
            /** Format: date */
            due_date: string;
            amount_due_ugx: number;
            principal_ugx: number;
            interest_ugx: number;
        };
        SendCodeRequest: {
            contact: string;
        };
        SentCode: {
            /** @description The contact in its normalised form. */
            contact: string;
        };
        Staff: {
            /** Format: uuid */
            id: string;
            full_name: string;
            phone: string | null;
            email: string | null;
            role: components["schemas"]["Role"];
            /** Format: uuid */
            company_id: string | null;
        };
        SubmitDocumentRequest: {
            doc_type: components["schemas"]["DocumentType"];
            doc_number: string;
            /** Format: binary */
            front_image: Blob;
            /** Format: binary */
            back_image?: Blob;
        };
        SupportContacts: {
            email: string;
            whatsapp: string;
        };
        /** @enum {string} */
        Transmission: "automatic" | "manual";
        UnreadCount: {
            unread_count: number;
        };
        UploadPhotoRequest: {
            /** Format: binary */
            photo: Blob;
        };
        VehicleCard: {
            make: string;
            model: string;
            year: number;
            type: components["schemas"]["VehicleType"];
            price_ugx: number;
            mileage_km: number;
            transmission: components["schemas"]["Transmission"];
            fuel: components["schemas"]["Fuel"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            company_id: string;
            status: components["schemas"]["VehicleStatus"];
            estimated_instalment_ugx: number | null;
            thumbnail_url: string | null;
            company_name: string;
            rating_avg: string | null;
            annual_rate_pct: string | null;
            min_deposit_pct: string | null;
            max_term_months: number | null;
        };
        VehicleDetail: {
            make: string;
            model: string;
            year: number;
            type: components["schemas"]["VehicleType"];
            price_ugx: number;
            mileage_km: number;
            transmission: components["schemas"]["Transmission"];
            fuel: components["schemas"]["Fuel"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            company_id: string;
            status: components["schemas"]["VehicleStatus"];
            estimated_instalment_ugx: number | null;
            thumbnail_url: string | null;
            dealer: components["schemas"]["PublicDealer"];
            hidden_reason: (components["schemas"]["HiddenReason"] | components["schemas"]["Null"]) | null;
            company: components["schemas"]["PublicCompany"];
            financing_terms: components["schemas"]["FinancingTerms"] | null;
            readonly min_deposit_ugx: number | null;
            /** @description The cover comes first. */
            photos: components["schemas"]["VehiclePhoto"][];
        };
        VehiclePhoto: {
            /** Format: uuid */
            id: string;
            url: string;
            thumbnail_url: string;
        };
        VehicleReference: {
            /** Format: uuid */
            id: string;
            name: string;
            price_ugx: number;
            status: components["schemas"]["VehicleStatus"];
        };
        /** @enum {string} */
        VehicleStatus: "listed" | "reserved" | "sold" | "archived";
        /** @enum {string} */
        VehicleType: "sedan" | "suv" | "pickup" | "van" | "truck" | "hatchback";
        Verification: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["VerificationStatus"];
            status_reason: string;
            verified: boolean;
        };
        /** @enum {string} */
        VerificationStatus: "pending" | "verified" | "rejected" | "suspended";
        VerifyCodeRequest: {
            contact: string;
            code: string;
        };
        WaitingWork: {
            consultation_count: number;
            inspection_count: number;
            cash_request_count: number;
            exception_count: number;
        };
        Error: {
            code: string;
            message: string;
            fields: {
                [key: string]: string[];
            };
        };
    };
    responses: {
        /** @description A refused or failed request. `message` and `fields` are for the user. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
    };
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AccessToken = components['schemas']['AccessToken'];
export type Account = components['schemas']['Account'];
export type AddStaffRequest = components['schemas']['AddStaffRequest'];
export type Agreement = components['schemas']['Agreement'];
export type AgreementDetail = components['schemas']['AgreementDetail'];
export type AgreementStatus = components['schemas']['AgreementStatus'];
export type ArrearsBucket = components['schemas']['ArrearsBucket'];
export type AuditAction = components['schemas']['AuditAction'];
export type AuditEvent = components['schemas']['AuditEvent'];
export type Buyer = components['schemas']['Buyer'];
export type CloseExceptionRequest = components['schemas']['CloseExceptionRequest'];
export type Company = components['schemas']['Company'];
export type CompanyContact = components['schemas']['CompanyContact'];
export type CompanyProfile = components['schemas']['CompanyProfile'];
export type Consultation = components['schemas']['Consultation'];
export type ConsultationDetail = components['schemas']['ConsultationDetail'];
export type ConsultationStatus = components['schemas']['ConsultationStatus'];
export type ContactChannel = components['schemas']['ContactChannel'];
export type CreateAgreementRequest = components['schemas']['CreateAgreementRequest'];
export type CreateCompanyRequest = components['schemas']['CreateCompanyRequest'];
export type CreateConsultationRequest = components['schemas']['CreateConsultationRequest'];
export type CreateDealerRequest = components['schemas']['CreateDealerRequest'];
export type CreateInspectionRequest = components['schemas']['CreateInspectionRequest'];
export type CreatePaymentRequest = components['schemas']['CreatePaymentRequest'];
export type Credentials = components['schemas']['Credentials'];
export type Dashboard = components['schemas']['Dashboard'];
export type Dealer = components['schemas']['Dealer'];
export type DeletionStatus = components['schemas']['DeletionStatus'];
export type Device = components['schemas']['Device'];
export type DevicePlatform = components['schemas']['DevicePlatform'];
export type DeviceRequest = components['schemas']['DeviceRequest'];
export type DocumentStatus = components['schemas']['DocumentStatus'];
export type DocumentType = components['schemas']['DocumentType'];
export type ExceptionKind = components['schemas']['ExceptionKind'];
export type ExportedAgreement = components['schemas']['ExportedAgreement'];
export type ExportedPayment = components['schemas']['ExportedPayment'];
export type FinancingStep = components['schemas']['FinancingStep'];
export type FinancingTerms = components['schemas']['FinancingTerms'];
export type FinancingTermsRequest = components['schemas']['FinancingTermsRequest'];
export type Fuel = components['schemas']['Fuel'];
export type Health = components['schemas']['Health'];
export type HealthStatus = components['schemas']['HealthStatus'];
export type HiddenReason = components['schemas']['HiddenReason'];
export type Inspection = components['schemas']['Inspection'];
export type InspectionDetail = components['schemas']['InspectionDetail'];
export type InspectionStatus = components['schemas']['InspectionStatus'];
export type InspectionTimeRequest = components['schemas']['InspectionTimeRequest'];
export type Instalment = components['schemas']['Instalment'];
export type InstalmentStatus = components['schemas']['InstalmentStatus'];
export type JobHealth = components['schemas']['JobHealth'];
export type KycDocument = components['schemas']['KycDocument'];
export type KycDocumentDetail = components['schemas']['KycDocumentDetail'];
export type KycStatus = components['schemas']['KycStatus'];
export type Language = components['schemas']['Language'];
export type Listing = components['schemas']['Listing'];
export type LoanCost = components['schemas']['LoanCost'];
export type MakeOfferRequest = components['schemas']['MakeOfferRequest'];
export type Message = components['schemas']['Message'];
export type MessageRequest = components['schemas']['MessageRequest'];
export type Notification = components['schemas']['Notification'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type Null = components['schemas']['Null'];
export type Offer = components['schemas']['Offer'];
export type OfferStatus = components['schemas']['OfferStatus'];
export type PaginatedAgreementList = components['schemas']['PaginatedAgreementList'];
export type PaginatedAuditEventList = components['schemas']['PaginatedAuditEventList'];
export type PaginatedBuyerList = components['schemas']['PaginatedBuyerList'];
export type PaginatedCompanyList = components['schemas']['PaginatedCompanyList'];
export type PaginatedConsultationList = components['schemas']['PaginatedConsultationList'];
export type PaginatedDealerList = components['schemas']['PaginatedDealerList'];
export type PaginatedInspectionList = components['schemas']['PaginatedInspectionList'];
export type PaginatedKycDocumentList = components['schemas']['PaginatedKycDocumentList'];
export type PaginatedListingList = components['schemas']['PaginatedListingList'];
export type PaginatedNotificationList = components['schemas']['PaginatedNotificationList'];
export type PaginatedPaymentExceptionList = components['schemas']['PaginatedPaymentExceptionList'];
export type PaginatedPaymentList = components['schemas']['PaginatedPaymentList'];
export type PaginatedReminderList = components['schemas']['PaginatedReminderList'];
export type PaginatedReviewList = components['schemas']['PaginatedReviewList'];
export type PaginatedStaffList = components['schemas']['PaginatedStaffList'];
export type PaginatedVehicleCardList = components['schemas']['PaginatedVehicleCardList'];
export type PaidInstalment = components['schemas']['PaidInstalment'];
export type PatchedSaveVehicleRequest = components['schemas']['PatchedSaveVehicleRequest'];
export type PatchedUpdateAccountRequest = components['schemas']['PatchedUpdateAccountRequest'];
export type PatchedUpdateCompanyRequest = components['schemas']['PatchedUpdateCompanyRequest'];
export type PatchedUpdateReminderRequest = components['schemas']['PatchedUpdateReminderRequest'];
export type Payment = components['schemas']['Payment'];
export type PaymentDetail = components['schemas']['PaymentDetail'];
export type PaymentException = components['schemas']['PaymentException'];
export type PaymentMethod = components['schemas']['PaymentMethod'];
export type PaymentOptions = components['schemas']['PaymentOptions'];
export type PaymentStatus = components['schemas']['PaymentStatus'];
export type PaymentSummary = components['schemas']['PaymentSummary'];
export type Person = components['schemas']['Person'];
export type PersonalData = components['schemas']['PersonalData'];
export type Portfolio = components['schemas']['Portfolio'];
export type Progress = components['schemas']['Progress'];
export type PublicCompany = components['schemas']['PublicCompany'];
export type PublicDealer = components['schemas']['PublicDealer'];
export type Quote = components['schemas']['Quote'];
export type ReasonRequest = components['schemas']['ReasonRequest'];
export type RecordCashRequest = components['schemas']['RecordCashRequest'];
export type RefreshTokenRequest = components['schemas']['RefreshTokenRequest'];
export type Reminder = components['schemas']['Reminder'];
export type ReminderRequest = components['schemas']['ReminderRequest'];
export type Review = components['schemas']['Review'];
export type ReviewRequest = components['schemas']['ReviewRequest'];
export type Role = components['schemas']['Role'];
export type SaveVehicleRequest = components['schemas']['SaveVehicleRequest'];
export type ScheduleRow = components['schemas']['ScheduleRow'];
export type SendCodeRequest = components['schemas']['SendCodeRequest'];
export type SentCode = components['schemas']['SentCode'];
export type Staff = components['schemas']['Staff'];
export type SubmitDocumentRequest = components['schemas']['SubmitDocumentRequest'];
export type SupportContacts = components['schemas']['SupportContacts'];
export type Transmission = components['schemas']['Transmission'];
export type UnreadCount = components['schemas']['UnreadCount'];
export type UploadPhotoRequest = components['schemas']['UploadPhotoRequest'];
export type VehicleCard = components['schemas']['VehicleCard'];
export type VehicleDetail = components['schemas']['VehicleDetail'];
export type VehiclePhoto = components['schemas']['VehiclePhoto'];
export type VehicleReference = components['schemas']['VehicleReference'];
export type VehicleStatus = components['schemas']['VehicleStatus'];
export type VehicleType = components['schemas']['VehicleType'];
export type Verification = components['schemas']['Verification'];
export type VerificationStatus = components['schemas']['VerificationStatus'];
export type VerifyCodeRequest = components['schemas']['VerifyCodeRequest'];
export type WaitingWork = components['schemas']['WaitingWork'];
export type Error = components['schemas']['Error'];
export type ResponseError = components['responses']['Error'];
export type $defs = Record<string, never>;
export interface operations {
    agreements_list: {
        parameters: {
            query?: {
                cursor?: string;
                /** @description An unpaid instalment is due today or in the next six days. */
                due_this_week?: boolean;
                in_arrears?: boolean;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedAgreementList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateAgreementRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AgreementDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AgreementDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_cancel_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Agreement"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_default_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Agreement"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_handover_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Agreement"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_payment_options_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentOptions"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    agreements_statement_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": Blob;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    audit_events_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedAuditEventList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    auth_code_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SentCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    auth_refresh_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessToken"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    auth_sign_out_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    auth_verify_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Credentials"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cash_receipts_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordCashRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_list: {
        parameters: {
            query?: {
                cursor?: string;
                status?: "pending" | "verified" | "rejected" | "suspended";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedCompanyList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateCompanyRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedUpdateCompanyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_agents_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedStaffList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_agents_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AddStaffRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Staff"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_agents_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                agent_id: string;
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    companies_financing_terms_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FinancingTermsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinancingTerms"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_profile_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyProfile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_reject_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_reviews_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReviewList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_reviews_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_suspend_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    companies_verify_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_list: {
        parameters: {
            query?: {
                cursor?: string;
                needs_reply?: boolean;
                status?: "requested" | "replied" | "closed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedConsultationList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateConsultationRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConsultationDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_close_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Consultation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_decline_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Consultation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_messages_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_offers_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MakeOfferRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_offers_accept_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                offer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    consultations_offers_decline_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                offer_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dashboard_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dealers_list: {
        parameters: {
            query?: {
                cursor?: string;
                status?: "pending" | "verified" | "rejected" | "suspended";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedDealerList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dealers_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateDealerRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dealer"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dealers_reject_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dealers_suspend_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dealers_verify_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    devices_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    eligible_buyers_list: {
        parameters: {
            query?: {
                cursor?: string;
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedBuyerList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    health_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_list: {
        parameters: {
            query?: {
                cursor?: string;
                status?: "requested" | "confirmed" | "rescheduled" | "done" | "cancelled";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedInspectionList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateInspectionRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_cancel_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_complete_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_confirm_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inspections_reschedule_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InspectionTimeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InspectionDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    kyc_documents_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedKycDocumentList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    kyc_documents_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["SubmitDocumentRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KycDocumentDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    kyc_documents_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KycDocumentDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    kyc_documents_approve_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KycDocument"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    kyc_documents_reject_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KycDocument"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listings_list: {
        parameters: {
            query?: {
                cursor?: string;
                search?: string;
                status?: "listed" | "reserved" | "sold" | "archived";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedListingList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedUpdateAccountRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_contact_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_contact_code_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SentCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_deletion_request_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_deletion_request_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionStatus"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_deletion_request_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    me_export_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonalData"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_privacy_consent_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    me_sessions_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    media_retrieve: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/*": Blob;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    notifications_list: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedNotificationList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    notifications_read_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    notifications_read_all_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    notifications_unread_count_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payment_exceptions_list: {
        parameters: {
            query?: {
                cursor?: string;
                is_open?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedPaymentExceptionList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payment_exceptions_close_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CloseExceptionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentException"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payments_list: {
        parameters: {
            query?: {
                agreement?: string;
                cursor?: string;
                search?: string;
                status?: "initiated" | "pending" | "success" | "failed" | "awaiting_cash" | "cancelled" | "reversed";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedPaymentList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payments_create: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeat returns the first payment. A repeat with other input returns 409. */
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreatePaymentRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payments_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payments_cancel_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payments_receipt_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": Blob;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payments_reverse_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReasonRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentSummary"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    ping_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    providers_callback_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                name: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    [key: string]: unknown;
                };
            };
        };
        responses: {
            /** @description No response body */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    providers_callback_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                name: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    [key: string]: unknown;
                };
            };
        };
        responses: {
            /** @description No response body */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    quotes_retrieve: {
        parameters: {
            query: {
                annual_rate_pct: string;
                principal_ugx: number;
                start_date?: string;
                term_months: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reminders_list: {
        parameters: {
            query?: {
                agreement?: string;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReminderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reminders_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reminders_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    reminders_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedUpdateReminderRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reports_collections_retrieve: {
        parameters: {
            query: {
                /** @description Inclusive. */
                end_date: string;
                start_date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": Blob;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reports_loan_book_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": Blob;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reports_portfolio_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portfolio"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    support_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportContacts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_list: {
        parameters: {
            query?: {
                company?: string;
                cursor?: string;
                /** @description Highest price, inclusive. */
                max?: number;
                max_instalment_ugx?: number;
                /** @description Lowest price, inclusive. */
                min?: number;
                search?: string;
                sort?: "newest" | "price_asc" | "price_desc";
                type?: "sedan" | "suv" | "pickup" | "van" | "truck" | "hatchback";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedVehicleCardList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_create: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaveVehicleRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_retrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_partial_update: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedSaveVehicleRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehicleDetail"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_photos_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["UploadPhotoRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VehiclePhoto"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_photos_destroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    vehicles_photos_cover_create: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
}
