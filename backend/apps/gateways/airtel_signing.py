import secrets
from base64 import b64decode, b64encode
from typing import cast

from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes
from cryptography.hazmat.primitives.padding import PKCS7
from cryptography.hazmat.primitives.serialization import load_der_public_key


def build_signature_headers(content: bytes, public_key_base64: str) -> dict[str, str]:
    """Return Airtel's v2 headers: `content` under a one-time AES key, and that key under RSA."""
    aes_key, iv = secrets.token_bytes(32), secrets.token_bytes(16)
    padder = PKCS7(algorithms.AES256.block_size).padder()
    encryptor = Cipher(algorithms.AES256(aes_key), modes.CBC(iv)).encryptor()
    signature = encryptor.update(padder.update(content) + padder.finalize()) + encryptor.finalize()

    public_key = cast(RSAPublicKey, load_der_public_key(b64decode(public_key_base64)))
    wrapped_key = public_key.encrypt(b64encode(aes_key) + b":" + b64encode(iv), PKCS1v15())
    return {"x-signature": b64encode(signature).decode(), "x-key": b64encode(wrapped_key).decode()}
