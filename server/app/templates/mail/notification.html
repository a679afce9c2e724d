{% extends "mail/layout.html" %}
{% set colors = {
  "success": "background:#E8F5E9;color:#2E7D32",
  "warning": "background:#FFF3E0;color:#9A4A00",
  "danger": "background:#FFF5F5;color:#C62828",
  "primary": "background:#EFF6FF;color:#2563EB",
} %}
{# wordwrap keeps each source line under SMTP's limit of 998 bytes. #}
{% block content %}
<h1 style="margin:0;padding:12px 16px;border-radius:8px;font-size:18px;line-height:26px;{{ colors[tone] }}">
  {{ title | wordwrap(120) }}
</h1>
{% for paragraph in paragraphs %}
<p style="margin:16px 0 0">
  {% for line in paragraph.splitlines() %}{{ line | wordwrap(120) }}<br>
  {% endfor %}
</p>
{% endfor %}
<p style="margin:16px 0 0;padding-top:16px;border-top:1px solid #E5E7EB;font-weight:600">
  {{ next_step }}
</p>
{% endblock %}
{% block footer %}
Replies to this email aren’t delivered. To stop these emails, open Settings in Greentag.
{% endblock %}
