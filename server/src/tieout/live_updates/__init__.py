"""The WebSocket that forwards published updates to signed-in apps."""
