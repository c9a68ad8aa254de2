"""A proxy in front of PostgreSQL, whose outage looks like a database restart to its clients."""

import select
import socket
import socketserver
import threading
from contextlib import suppress


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target_address = target_address
        self.is_down = False
        self.connections = set()
        threading.Thread(target=self.serve_forever, daemon=True).start()


class ForwardingHandler(socketserver.BaseRequestHandler):
    def setup(self):
        self.server.connections.add(self)

    def finish(self):
        self.server.connections.remove(self)

    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.target_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            for connection in peers:
                connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while not self.server.is_down:
                for connection in select.select(list(peers), [], [], 0.05)[0]:
                    data = connection.recv(65536)
                    if not data or self.server.is_down:
                        return
                    peers[connection].sendall(data)
