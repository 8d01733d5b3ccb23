"""Development tooling. The released app and server do not use it."""
