"""Building blocks for routes and schemas. The OpenAPI file is generated from these."""

from typing import Any

import flask_smorest
import orjson
from flask import Request, Response
from marshmallow import EXCLUDE, Schema, fields, missing
from pydantic.alias_generators import to_camel
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from app.errors import ApiError

MAX_BODY_BYTES = 64 * 1024


class CamelCaseSchema(Schema):
    """A schema whose snake_case attributes are camelCase on the wire."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)
        field_obj.error_messages = field_obj.error_messages | {"required": "required"}


class Text(fields.String):
    """A trimmed string that PostgreSQL can store. Use it for all text that a client sends."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if "\x00" in text:
            raise self.make_error("invalid")
        return text.strip()


class ErrorDetailSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_codes = fields.Dict(fields.String(), fields.String(), required=True, data_key="fields")


class ErrorSchema(Schema):
    error = fields.Nested(ErrorDetailSchema, required=True)


class RequestParser(FlaskParser):
    """Parses JSON with orjson, which refuses unpaired surrogates and unbounded nesting."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        # Werkzeug truncates a chunked body at max_content_length instead of raising an error.
        req.max_content_length = MAX_BODY_BYTES + 1
        body = req.get_data()
        if len(body) > MAX_BODY_BYTES:
            raise RequestEntityTooLarge
        if not body:
            return missing
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ApiError(400, "bad_request", f"Body is not valid JSON: {error.msg}.") from None


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def build_json_response(body: Any, status: int = 200) -> Response:
    """Return body, which is already in wire format, so that the route's schema does not dump it."""
    return Response(orjson.dumps(body), status, mimetype="application/json")
