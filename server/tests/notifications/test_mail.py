"""Delivery over TLS, to a server with a self-signed certificate."""

import ssl
import subprocess

import pytest
from pydantic import SecretStr

from tests.support.smtp import run_smtp_server
from tieout.notifications.mail import send_mail


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """The file holds the key and the certificate."""
    path = tmp_path_factory.mktemp("tls") / "smtp.pem"
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    result = subprocess.run(
        ["openssl", "req", *options.split(), "-keyout", "/dev/stdout"], check=True, capture_output=True
    )
    path.write_bytes(result.stdout)
    return path


@pytest.fixture(params=["starttls", "tls"])
def smtp_security(request):
    return request.param


@pytest.fixture
def tls_server(certificate_path, smtp_security):
    with run_smtp_server() as server:
        server.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        server.tls_context.load_cert_chain(certificate_path)
        server.security = smtp_security
        yield server


@pytest.fixture
def tls_settings(settings, tls_server, smtp_security):
    return settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": tls_server.port,
            "smtp_security": smtp_security,
            "smtp_username": "tieout",
            "smtp_password": SecretStr("mail password"),
        }
    )


def test_mail_is_delivered_after_a_login(tls_settings, tls_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail(tls_settings, "asha@example.com", "Subject", "Hello Zoë")

    assert tls_server.logins == [("tieout", "mail password")]
    assert tls_server.messages[0].get_content().strip() == "Hello Zoë"


def test_untrusted_server_receives_no_credentials(tls_settings, tls_server):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(tls_settings, "asha@example.com", "Subject", "Hello")

    assert tls_server.logins == []
