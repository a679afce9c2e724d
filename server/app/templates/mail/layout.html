<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>Greentag</title>
</head>
{# Mail clients drop style sheets and block images: styles are inline and the mark is HTML. #}
<body style="margin:0;background:#F4F6F9;color:#1F2937">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:520px;table-layout:fixed;overflow-wrap:anywhere;
  font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td style="padding:28px 16px 16px">
  <table role="presentation" cellpadding="0" cellspacing="0"><tr>
    <td aria-hidden="true" width="40" height="40" valign="top"
      style="background:#2E7D32;border-radius:19px 7px 7px 7px">
      <div style="margin:8px 0 0 8px;width:5px;height:5px;border-radius:5px;background:#FFFFFF"></div>
      <div style="padding-left:3px;color:#FFFFFF;font-size:26px;line-height:20px;font-weight:700;
        text-align:center">&#10003;</div>
    </td>
    <td style="padding-left:12px;font-size:20px;font-weight:700">Greentag</td>
  </tr></table>
</td></tr>
<tr><td style="padding:0 16px">
  <div style="padding:20px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:10px">
    {% block content %}{% endblock %}
  </div>
</td></tr>
<tr><td style="padding:16px 20px 28px;color:#5B6472;font-size:13px;line-height:20px">
  {% block footer %}{% endblock %}
</td></tr>
</table>
</body>
</html>
