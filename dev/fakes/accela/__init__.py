"""An in-memory Accela Construct API v4. It shares no code with the server's client."""
