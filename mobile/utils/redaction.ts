const SENSITIVE_PATTERNS = [
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g, // JSON Web Token
  /\b(?:https?|wss?|file|content|mailto|tel):\S+/g, // signed URL, photo or contact link
  /[\w.+-]+@[\w-]+\.[\w.-]+/g, // e-mail address
  /\+?\b\d[\d\s()-]{7,}\d\b/g, // phone number
  /\b(?=[A-Z]*\d)[A-Z0-9]{5,20}\b/gi, // document number or sign-in code
]

export const redactText = (text: string): string =>
  SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text)
