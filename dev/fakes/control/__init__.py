"""The JSON API through which tests and scripts play the agency and inject faults."""
