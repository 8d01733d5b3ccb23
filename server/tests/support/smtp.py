"""An SMTP server on loopback that keeps the messages it receives."""

import email
import email.policy
import re
from base64 import b64decode
from contextlib import contextmanager, suppress
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        # Tests kill clients, and make them refuse the certificate.
        with suppress(OSError):
            self.run_exchange()

    def run_exchange(self):
        self.server.connection_event.set()
        self.server.greeting_event.wait()
        if self.server.refusal_count > 0:
            self.server.refusal_count -= 1
            self.send_reply("421 Service not available")
            return
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 localhost")
        while line := self.rfile.readline():
            command, *arguments = line.split()
            match command.upper():
                case b"EHLO" if self.server.security != "none":
                    self.send_reply("250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN")
                case b"STARTTLS":
                    self.send_reply("220 Ready")
                    self.start_tls()
                case b"AUTH":
                    self.server.logins.append(tuple(b64decode(arguments[1]).decode().split("\0")[1:]))
                    self.send_reply("235 Accepted")
                case b"DATA":
                    self.receive_message()
                case b"QUIT":
                    self.send_reply("221 Closing")
                    return
                case _:
                    self.send_reply("250 OK")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def receive_message(self):
        self.send_reply("354 Send the message")
        content = b"".join(iter(self.rfile.readline, b".\r\n"))
        self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        self.send_reply("250 OK")

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    def __init__(self, port):
        super().__init__(("127.0.0.1", port), SmtpHandler)
        self.port = self.server_address[1]
        self.messages = []
        self.logins = []
        # A value of SMTP_SECURITY. Any other than "none" needs tls_context.
        self.security = "none"
        self.tls_context = None
        # The number of upcoming connections to refuse.
        self.refusal_count = 0
        self.connection_event = Event()
        # While this is cleared, a client waits for the server's greeting.
        self.greeting_event = Event()
        self.greeting_event.set()

    def list_codes(self):
        return [code for message in self.messages for code in re.findall(r"\b\d{6}\b", message.get_content())]

    def get_latest_code(self):
        return self.list_codes()[-1]


@contextmanager
def run_smtp_server(port=0):
    with SmtpServer(port) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.greeting_event.set()
            server.shutdown()
