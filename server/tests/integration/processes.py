"""Starts and stops the real processes of a deployment."""

import json
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path
from types import SimpleNamespace

from websockets.sync.client import connect

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return result


@contextmanager
def run_process(args, log_path, **options):
    with log_path.open("a") as log:
        process = subprocess.Popen(args, stdout=log, stderr=log, **options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


@contextmanager
def run_redis(port, directory):
    args = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(args, directory / "redis.log", cwd=directory) as process:
        wait_until(lambda: is_listening(port))
        yield process


@contextmanager
def run_web_server(environment, log_path):
    port = find_free_port()
    args = [sys.executable, "-m", "uvicorn", "meguri.asgi:app", "--port", str(port)]
    with run_process(args, log_path, env=environment):
        wait_until(lambda: is_listening(port))
        yield SimpleNamespace(url=f"http://127.0.0.1:{port}", log_path=log_path)


def run_cli(environment, *args):
    command = [Path(sys.executable).with_name("meguri"), *args]
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


@contextmanager
def open_events(web_server, access_token):
    with connect(f"{web_server.url.replace('http', 'ws')}/events", proxy=None) as websocket:
        websocket.send(json.dumps({"accessToken": access_token}))
        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield websocket
