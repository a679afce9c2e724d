import re
from typing import Any

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

from app.api import CamelCaseSchema, Text
from app.phone_numbers import is_valid_phone
from app.sync.entities.accounts import NotificationSettingsSchema, UserSchema
from app.text import collapse_whitespace

MAX_NAME_LENGTH = 80


class Email(Text):
    """An email address, normalized to lower case."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        try:
            address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
        except EmailNotValidError:
            raise ValidationError("invalid_email") from None
        return (address.ascii_email or address.normalized).lower()


class Code(Text):
    """A sign-in code without the spaces and hyphens that people type between its digits."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return re.sub(r"[\s-]", "", super()._deserialize(value, *args, **kwargs))


class DisplayName(Text):
    """A name on one line."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        name = collapse_whitespace(super()._deserialize(value, *args, **kwargs))
        if not name:
            raise ValidationError("required")
        return validate.Length(max=MAX_NAME_LENGTH, error="too_long")(name)


class OptionalPhone(Text):
    """A phone number, or None if the text is empty."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        phone = super()._deserialize(value, *args, **kwargs)
        if phone and not is_valid_phone(phone):
            raise ValidationError("invalid_phone")
        return phone or None


class CodeRequestSchema(CamelCaseSchema):
    email = Email(required=True)


class SessionRequestSchema(CodeRequestSchema):
    code = Code(required=True)
    display_name = DisplayName(load_default=None)
    phone = OptionalPhone(load_default=None)


class RefreshTokenSchema(CamelCaseSchema):
    refresh_token = Text(required=True)


class TokensSchema(RefreshTokenSchema):
    access_token = fields.String(required=True)


class SessionSchema(TokensSchema):
    user = fields.Nested(UserSchema, required=True)
    has_agency_links = fields.Boolean(required=True)


NotificationSettingsUpdateSchema = CamelCaseSchema.from_dict(
    {name: fields.Boolean() for name in NotificationSettingsSchema().fields},
    name="NotificationSettingsUpdateSchema",
)


class ProfileUpdateSchema(CamelCaseSchema):
    display_name = DisplayName()
    phone = OptionalPhone(allow_none=True)
    notification_settings = fields.Nested(NotificationSettingsUpdateSchema)
