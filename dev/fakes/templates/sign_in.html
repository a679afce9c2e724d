{% extends "layout.html" %}
{% block title %}Sign in · {{ agency.name }}{% endblock %}
{% block body_attributes %}style="--brand: {{ agency.brand_color }}"{% endblock %}
{% block body %}
<header>
  <div class="seal" aria-hidden="true">{{ agency.city[0] }}</div>
  <h1>{{ agency.name }}<small>Online permit center</small></h1>
</header>
<main class="narrow">
  <form class="card" method="post">
    <h2>Sign in to connect Greentag</h2>
    <p class="secondary">Greentag will be able to see your permits, book inspections and add comments for you.</p>
    {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
    <label>Email
      <input name="login" type="email" autocomplete="username" value="{{ request.form.login }}" required>
    </label>
    <label>Password
      <input name="password" type="password" autocomplete="current-password" required>
    </label>
    <button class="primary wide">Sign in and allow</button>
    <button class="wide" name="deny" formnovalidate>Cancel</button>
  </form>
  <section class="card">
    <h2>Test accounts</h2>
    {% for login in test_logins %}
    <form method="post">
      <input type="hidden" name="login" value="{{ login.email }}">
      <input type="hidden" name="password" value="{{ login.agencyPassword }}">
      <button class="wide">Continue as {{ login.displayName }}</button>
    </form>
    {% endfor %}
  </section>
</main>
{% endblock %}
