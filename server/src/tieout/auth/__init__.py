"""Users, passwords, sessions and the access checks of every request."""
