"""An SMTP server on loopback that keeps the messages it receives."""

import email
import email.policy
import re
from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.server.connection_event.set()
        self.server.greeting_event.wait()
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
    def __init__(self, port):
        super().__init__(("127.0.0.1", port), SmtpHandler)
        self.port = self.server_address[1]
        self.messages = []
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
