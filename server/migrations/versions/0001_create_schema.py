"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agencies",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("jurisdiction", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("accela_name", sa.Text(), nullable=False),
        sa.Column("accela_environment", sa.Text(), nullable=False),
        sa.Column("cancel_cutoff_hours", sa.Integer(), nullable=False),
        sa.Column("reschedule_cutoff_hours", sa.Integer(), nullable=False),
        sa.Column("next_day_cutoff_time", sa.Time(), nullable=True),
        sa.Column("work_days", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("window_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("observes_federal_holidays", sa.Boolean(), nullable=False),
        sa.Column(
            "configured_closed_dates", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("closed_dates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "inspection_status_overrides", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "permit_status_overrides", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_messaging_enabled", sa.Boolean(), nullable=False),
        sa.Column("permit_validity_days", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agencies")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notification_settings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "agency_backoffs",
        sa.Column("agency_id", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
            name=op.f("fk_agency_backoffs_agency_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("agency_id", name=op.f("pk_agency_backoffs")),
    )
    op.create_table(
        "agency_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("agency_contractor_id", sa.Text(), nullable=False),
        sa.Column("token_ref", sa.Uuid(), nullable=False),
        sa.Column("expired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_error_code", sa.Text(), nullable=True),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
            name=op.f("fk_agency_links_agency_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_agency_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agency_links")),
        sa.UniqueConstraint("user_id", "agency_id", name=op.f("uq_agency_links_user_id_agency_id")),
    )
    op.create_index(op.f("ix_agency_links_agency_id"), "agency_links", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_agency_links_next_refresh_at"), "agency_links", ["next_refresh_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "link_authorizations",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Text(), nullable=False),
        sa.Column("code_verifier", sa.Text(), nullable=False),
        sa.Column("return_url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
            name=op.f("fk_link_authorizations_agency_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_link_authorizations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_link_authorizations")),
    )
    op.create_index(
        op.f("ix_link_authorizations_agency_id"), "link_authorizations", ["agency_id"], unique=False
    )
    op.create_index(
        op.f("ix_link_authorizations_user_id"), "link_authorizations", ["user_id"], unique=False
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_projects_agency_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
        sa.UniqueConstraint(
            "agency_id", "external_id", name=op.f("uq_projects_agency_id_external_id")
        ),
    )
    op.create_table(
        "sync_changes",
        sa.Column("entity_id", sa.Text(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_changes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("entity_id", "collection", "user_id", name=op.f("pk_sync_changes")),
    )
    op.create_index(
        op.f("ix_sync_changes_project_id"), "sync_changes", ["project_id"], unique=False
    )
    op.create_index(
        op.f("ix_sync_changes_user_id_sequence"),
        "sync_changes",
        ["user_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "sync_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sync_counters")),
    )
    op.create_table(
        "agency_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["agency_links.id"],
            name=op.f("fk_agency_tokens_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agency_tokens")),
    )
    op.create_index(op.f("ix_agency_tokens_link_id"), "agency_tokens", ["link_id"], unique=True)
    op.create_index(
        op.f("ix_agency_tokens_refreshed_at"), "agency_tokens", ["refreshed_at"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("company", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_contacts_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contacts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint(
            "project_id",
            "role",
            "external_id",
            name=op.f("uq_contacts_project_id_role_external_id"),
        ),
    )
    op.create_index(op.f("ix_contacts_user_id"), "contacts", ["user_id"], unique=False)
    op.create_table(
        "permits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("raw_status", sa.Text(), nullable=True),
        sa.Column("allowed_inspection_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("required_inspection_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("inspection_types", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("holds", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("estimated_expiry_date", sa.Date(), nullable=True),
        sa.Column("is_importing", sa.Boolean(), nullable=False),
        sa.Column("last_polled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("poll_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("inaccessible_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("holds_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("types_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("relations_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("issued_date", sa.Date(), nullable=True),
        sa.Column("grouping_key", sa.Text(), nullable=True),
        sa.Column("parent_external_id", sa.Text(), nullable=True),
        sa.Column("has_child_records", sa.Boolean(), nullable=False),
        sa.Column("record_contacts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_permits_agency_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_permits_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_permits")),
        sa.UniqueConstraint(
            "agency_id", "external_id", name=op.f("uq_permits_agency_id_external_id")
        ),
    )
    op.create_index(op.f("ix_permits_next_poll_at"), "permits", ["next_poll_at"], unique=False)
    op.create_index(
        op.f("ix_permits_parent_external_id"), "permits", ["parent_external_id"], unique=False
    )
    op.create_index(op.f("ix_permits_project_id"), "permits", ["project_id"], unique=False)
    op.create_table(
        "project_nicknames",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_project_nicknames_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_project_nicknames_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "project_id", name=op.f("pk_project_nicknames")),
    )
    op.create_index(
        op.f("ix_project_nicknames_project_id"), "project_nicknames", ["project_id"], unique=False
    )
    op.create_table(
        "agency_writes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("permit_id", sa.Uuid(), nullable=False),
        sa.Column("queue_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("known_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refusal_code", sa.Text(), nullable=True),
        sa.Column("refusal_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["permit_id"],
            ["permits.id"],
            name=op.f("fk_agency_writes_permit_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_agency_writes_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agency_writes")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_agency_writes_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_agency_writes_next_attempt_at"), "agency_writes", ["next_attempt_at"], unique=False
    )
    op.create_index(
        op.f("ix_agency_writes_permit_id"), "agency_writes", ["permit_id"], unique=False
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("permit_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("superseded_external_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("raw_status", sa.Text(), nullable=True),
        sa.Column("sync_state", sa.Text(), nullable=False),
        sa.Column("requested_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("preferred_date", sa.Date(), nullable=True),
        sa.Column("window", sa.Text(), nullable=True),
        sa.Column("site_contact_name", sa.Text(), nullable=True),
        sa.Column("site_contact_phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_scheduled_time", sa.Boolean(), nullable=False),
        sa.Column("estimated_arrival_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("estimated_arrival_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("inspector_name", sa.Text(), nullable=True),
        sa.Column("inspector_contact_id", sa.Uuid(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_completed_time", sa.Boolean(), nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("result_comments", sa.Text(), nullable=True),
        sa.Column("failed_items", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("fixed_items", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("failed_items_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checklist_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("result_notification_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refusal_code", sa.Text(), nullable=True),
        sa.Column("refusal_reason", sa.Text(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("is_cancellable", sa.Boolean(), nullable=False),
        sa.Column("is_reschedulable", sa.Boolean(), nullable=False),
        sa.Column("cancel_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reschedule_deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_action", sa.Text(), nullable=True),
        sa.Column("timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inspector_contact_id"],
            ["contacts.id"],
            name=op.f("fk_inspections_inspector_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["permit_id"], ["permits.id"], name=op.f("fk_inspections_permit_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["requested_by_user_id"],
            ["users.id"],
            name=op.f("fk_inspections_requested_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
        sa.UniqueConstraint(
            "permit_id", "external_id", name=op.f("uq_inspections_permit_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_inspections_failed_items_due_at"),
        "inspections",
        ["failed_items_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_inspector_contact_id"),
        "inspections",
        ["inspector_contact_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_requested_by_user_id"),
        "inspections",
        ["requested_by_user_id"],
        unique=False,
    )
    op.create_table(
        "permit_accesses",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("permit_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["agency_links.id"],
            name=op.f("fk_permit_accesses_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["permit_id"],
            ["permits.id"],
            name=op.f("fk_permit_accesses_permit_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_permit_accesses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "permit_id", name=op.f("pk_permit_accesses")),
    )
    op.create_index(
        op.f("ix_permit_accesses_link_id"), "permit_accesses", ["link_id"], unique=False
    )
    op.create_index(
        op.f("ix_permit_accesses_permit_id"), "permit_accesses", ["permit_id"], unique=False
    )
    op.create_table(
        "permit_contacts",
        sa.Column("permit_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_permit_contacts_contact_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["permit_id"],
            ["permits.id"],
            name=op.f("fk_permit_contacts_permit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("permit_id", "contact_id", name=op.f("pk_permit_contacts")),
    )
    op.create_index(
        op.f("ix_permit_contacts_contact_id"), "permit_contacts", ["contact_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("permit_id", sa.Uuid(), nullable=True),
        sa.Column("first_contact_id", sa.Uuid(), nullable=False),
        sa.Column("second_contact_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tag", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["first_contact_id"],
            ["contacts.id"],
            name=op.f("fk_threads_first_contact_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["permit_id"], ["permits.id"], name=op.f("fk_threads_permit_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_threads_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["second_contact_id"],
            ["contacts.id"],
            name=op.f("fk_threads_second_contact_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "first_contact_id",
            "second_contact_id",
            "permit_id",
            name=op.f("uq_threads_first_contact_id_second_contact_id_permit_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_threads_permit_id"), "threads", ["permit_id"], unique=False)
    op.create_index(op.f("ix_threads_project_id"), "threads", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_threads_second_contact_id"), "threads", ["second_contact_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("read_by", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["contacts.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "thread_id", "external_id", name=op.f("uq_messages_thread_id_external_id")
        ),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index(
        "ix_messages_sending",
        "messages",
        ["thread_id"],
        unique=False,
        postgresql_where=sa.text("state = 'sending'"),
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_attachments_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_attachments_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["contacts.id"],
            name=op.f("fk_attachments_uploader_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_message_id"), "attachments", ["message_id"], unique=False)
    op.create_index(op.f("ix_attachments_thread_id"), "attachments", ["thread_id"], unique=False)
    op.create_index(
        op.f("ix_attachments_uploader_id"), "attachments", ["uploader_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("agency_id", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tone", sa.Text(), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
            name=op.f("fk_notifications_agency_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inspection_id"],
            ["inspections.id"],
            name=op.f("fk_notifications_inspection_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_notifications_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_notifications_thread_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_inspection_id"), "notifications", ["inspection_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_mail_due_at"), "notifications", ["mail_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_message_id"), "notifications", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_thread_id"), "notifications", ["thread_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_notifications_user_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_thread_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_message_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_mail_due_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_inspection_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_attachments_uploader_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_thread_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_message_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(
        "ix_messages_sending", table_name="messages", postgresql_where=sa.text("state = 'sending'")
    )
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_threads_second_contact_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_project_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_permit_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_permit_contacts_contact_id"), table_name="permit_contacts")
    op.drop_table("permit_contacts")
    op.drop_index(op.f("ix_permit_accesses_permit_id"), table_name="permit_accesses")
    op.drop_index(op.f("ix_permit_accesses_link_id"), table_name="permit_accesses")
    op.drop_table("permit_accesses")
    op.drop_index(op.f("ix_inspections_requested_by_user_id"), table_name="inspections")
    op.drop_index(op.f("ix_inspections_inspector_contact_id"), table_name="inspections")
    op.drop_index(op.f("ix_inspections_failed_items_due_at"), table_name="inspections")
    op.drop_table("inspections")
    op.drop_index(op.f("ix_agency_writes_permit_id"), table_name="agency_writes")
    op.drop_index(op.f("ix_agency_writes_next_attempt_at"), table_name="agency_writes")
    op.drop_table("agency_writes")
    op.drop_index(op.f("ix_project_nicknames_project_id"), table_name="project_nicknames")
    op.drop_table("project_nicknames")
    op.drop_index(op.f("ix_permits_project_id"), table_name="permits")
    op.drop_index(op.f("ix_permits_parent_external_id"), table_name="permits")
    op.drop_index(op.f("ix_permits_next_poll_at"), table_name="permits")
    op.drop_table("permits")
    op.drop_index(op.f("ix_contacts_user_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("ix_agency_tokens_refreshed_at"), table_name="agency_tokens")
    op.drop_index(op.f("ix_agency_tokens_link_id"), table_name="agency_tokens")
    op.drop_table("agency_tokens")
    op.drop_table("sync_counters")
    op.drop_index(op.f("ix_sync_changes_user_id_sequence"), table_name="sync_changes")
    op.drop_index(op.f("ix_sync_changes_project_id"), table_name="sync_changes")
    op.drop_table("sync_changes")
    op.drop_table("projects")
    op.drop_index(op.f("ix_link_authorizations_user_id"), table_name="link_authorizations")
    op.drop_index(op.f("ix_link_authorizations_agency_id"), table_name="link_authorizations")
    op.drop_table("link_authorizations")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_agency_links_next_refresh_at"), table_name="agency_links")
    op.drop_index(op.f("ix_agency_links_agency_id"), table_name="agency_links")
    op.drop_table("agency_links")
    op.drop_table("agency_backoffs")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("agencies")
