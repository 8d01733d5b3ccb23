"""An SMTP server on loopback that keeps the messages it receives."""

import email
import email.policy
import re
from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if self.server.refusal_count > 0:
            self.server.refusal_count -= 1
            self.send_reply("421 Service not available")
            return
        self.send_reply("220 localhost")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self.send_reply("221 Closing")
                return
            if command == b"DATA":
                self.receive_message()
            self.send_reply("250 OK")

    def receive_message(self):
        self.send_reply("354 Send the message")
        content = b"".join(iter(self.rfile.readline, b".\r\n"))
        self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.messages = []
        # The number of upcoming connections to refuse.
        self.refusal_count = 0

    def get_latest_code(self):
        return re.search(r"\b\d{6}\b", self.messages[-1].get_content()).group()


@contextmanager
def run_smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
