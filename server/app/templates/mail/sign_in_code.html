{% extends "mail/layout.html" %}
{% block content %}
<h1 style="margin:0 0 4px;font-size:20px;line-height:28px">Your sign-in code</h1>
<p style="margin:0">Enter this code in Greentag to sign in.</p>
<p style="margin:16px 0;padding:16px 0;background:#EFF6FF;border-radius:8px;color:#2563EB;
  font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center">{{ code }}</p>
<p style="margin:0;color:#5B6472;font-size:14px;line-height:20px">
  It works once and expires in {{ expiry_minutes }} minutes. Don’t share it with anyone.
</p>
{% endblock %}
{% block footer %}If you didn’t ask for this code, you can ignore this email.{% endblock %}
