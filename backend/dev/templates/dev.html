<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Yange development</title>
    <style>
      body { font: 15px/1.4 system-ui, sans-serif; max-width: 48rem; margin: auto; padding: 1rem; }
      h1 { color: #b84a08; }
      ul { list-style: none; padding: 0; }
      li { border-top: 1px solid #ddd; padding: 0.6rem 0; overflow-wrap: anywhere; }
      small { color: #666; display: block; }
      button { font: inherit; margin: 0.4rem 0.4rem 0 0; padding: 0.6rem 1.2rem; }
    </style>
    <script>
      async function decideCharge(paymentId, status) {
        await fetch(`/dev/charges/${paymentId}/result`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ status }),
        })
        location.reload()
      }
    </script>
  </head>
  <body>
    <h1>Yange development</h1>

    <h2>Pending charges</h2>
    <ul>
      {% for payment in payments %}
      <li>
        UGX {{ payment.amount_ugx|floatformat:"0g" }} from {{ payment.payer_phone }}
        <small>{{ payment.reference }} · {{ payment.provider }}</small>
        <button onclick="decideCharge('{{ payment.id }}', 'success')">Approve</button>
        <button onclick="decideCharge('{{ payment.id }}', 'failed')">Decline</button>
      </li>
      {% empty %}
      <li>None. Pay by Mobile Money or FinFlo in the app.</li>
      {% endfor %}
    </ul>

    <h2>Codes and messages</h2>
    <ul>
      {% for message in messages %}
      <li>
        {{ message.text }}
        <small>{{ message.channel }} to {{ message.recipient }} · {{ message.sent_at }}</small>
      </li>
      {% empty %}
      <li>None. Ask for a sign-in code in the app.</li>
      {% endfor %}
    </ul>
  </body>
</html>
