class GatewayError(Exception):
    """A gateway gave no usable answer. The message never holds a recipient or a credential."""


class GatewayUnavailableError(GatewayError):
    """A timeout, connection failure or 5xx reply: the same request may succeed later."""
