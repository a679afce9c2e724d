{% extends "layout.html" %}
{% block title %}Mail inbox{% endblock %}
{% block content %}
{% for mail in mails %}
<details class="card" {{ "open" if loop.first }}>
  <summary>
    <strong>{{ mail.subject }}</strong>
    <span class="secondary">to {{ mail.recipients | join(", ") }}</span>
    {% if mail.code %}<span class="badge">{{ mail.code }}</span>{% endif %}
  </summary>
  {% if mail.html %}<iframe sandbox title="{{ mail.subject }}" srcdoc="{{ mail.html }}"></iframe>{% endif %}
  <p class="text secondary">{{ mail.text }}</p>
</details>
{% else %}
<p class="card">No mail yet. Sign-in codes and notifications arrive here.</p>
{% endfor %}
{% endblock %}
