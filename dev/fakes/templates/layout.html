<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="{{ url_for('static', filename='style.css') }}">
  </head>
  <body {% block body_attributes %}{% endblock %}>
    {% block body %}
    <header>
      <h1>{{ self.title() }}</h1>
      <a href="{{ url_for('staff.show_page') }}">Staff</a>
      <a href="{{ url_for('inbox.show_inbox') }}">Inbox</a>
    </header>
    <main>{% block content %}{% endblock %}</main>
    {% endblock %}
  </body>
</html>
