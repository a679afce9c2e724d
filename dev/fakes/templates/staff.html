{% extends "layout.html" %}
{% block title %}Agency staff{% endblock %}
{% macro render_record(record) %}
<div class="secondary">
  {{ record.address or "No address" }}{{ ", " ~ record.unit if record.unit }} ·
  {{ record.number }} · {{ agencies[record.agency_id].name }}
</div>
{% endmacro %}
{% block content %}
<form class="row">
  <label>Address, permit number or contractor’s email <input name="q" value="{{ query }}"></label>
  <button>Search</button>
</form>

<h2>Faults</h2>
<form class="card" method="post" action="{{ url_for('.change_faults', q=query) }}">
  {% for fault in faults %}<p class="error">Armed: {{ fault.kind }} at {{ fault.agency_id or "every agency" }}</p>{% endfor %}
  <div class="row">
    <label>Agency
      <select name="agency_id">
        {% for agency in agencies.values() %}<option value="{{ agency.id }}">{{ agency.name }}</option>{% endfor %}
      </select>
    </label>
    <label>Fault
      <select name="kind">
        <option value="refusal">Refuse the next write</option>
        <option value="late_commit">Commit the next write a minute late</option>
        <option value="error_after_commit">Commit the next write, answer 500</option>
        <option value="rate_limit">Answer the next write with 429</option>
        <option value="unavailable">Down until cleared</option>
      </select>
    </label>
    <label>Reason <input name="message" value="Pay the balance before booking."></label>
    <button class="primary">Arm</button>
    <button name="clear">Clear</button>
  </div>
</form>

{% if conversations %}<h2>Record comments</h2>{% endif %}
{% for record in conversations %}
<form class="card" method="post" action="{{ url_for('.add_comment', record_id=record.id, q=query) }}">
  {{ render_record(record) }}
  {% for comment in record.comments %}
  <p class="text"><strong>{{ comment.created_by }}</strong> {{ comment.text }}</p>
  {% endfor %}
  {% for document in record.documents %}<p class="secondary">Document: {{ document.file_name }}</p>{% endfor %}
  <div class="row">
    <label>Comment <input name="text" required></label>
    <button class="primary" name="is_reply">Reply</button>
    <button>Add staff note</button>
  </div>
</form>
{% endfor %}

<h2>Inspections</h2>
{% for record, inspection in rows %}
<details class="card">
  <summary>
    <strong>{{ inspection.type }}</strong>
    {{ inspection.day.strftime("%a, %b %d") if inspection.day }}
    {{ inspection.start_time.strftime("%p") if inspection.start_time }}
    <span class="badge">{{ get_status_text(agencies[record.agency_id], inspection) }}</span>
    {{ render_record(record) }}
    {% if inspection.requested_by %}
    <div class="secondary">Requested by {{ inspection.requested_by }}</div>
    <div class="secondary text">{{ inspection.request_comment or "" }}</div>
    {% endif %}
  </summary>
  <form method="post" action="{{ url_for('.change_inspection', inspection_id=inspection.id, q=query) }}">
    <div class="row">
      <label>Date <input name="date" type="date" value="{{ inspection.day or '' }}"></label>
      <label>Window
        <select name="window">
          <option value="">Unchanged</option>
          <option value="am">AM</option>
          <option value="pm">PM</option>
          <option value="any">Any time</option>
        </select>
      </label>
    </div>
    <div class="row">
      <label>Comment or reason <textarea name="comment">{{ inspection.result_comment or "" }}</textarea></label>
      <label>Failed items, one a line <textarea name="failed_items">{{ inspection.failed_items | join("\n") }}</textarea></label>
    </div>
    <div class="row">
      <button class="primary" name="state" value="scheduled">Assign date</button>
      <button name="state" value="in_progress">Start</button>
      <button name="state" value="pass">Pass</button>
      <button name="state" value="partial">Partial</button>
      <button name="state" value="fail">Fail</button>
      <button name="state" value="declined">Decline</button>
      <button name="state" value="cancelled">Cancel</button>
    </div>
  </form>
</details>
{% else %}
<p class="card">No open inspection matches.</p>
{% endfor %}
{% endblock %}
