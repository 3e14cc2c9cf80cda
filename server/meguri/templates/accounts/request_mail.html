{% extends "form_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts." ~ purpose ~ "_title") }}{% endblock %}
{% block introduction %}{{ t("accounts." ~ purpose ~ "_introduction") }}{% endblock %}
{% block form %}
<div class="stack tight">
  {% call ui.form(t("accounts.send_link"), errors) %}
  {{ ui.field("email", t("accounts.email"), "email", type="email", value=email, error=errors.get("email")) }}
  {% endcall %}
  <a class="link centered" href="{{ sign_in_url }}">{{ t("accounts.back_to_sign_in") }}</a>
</div>
{% endblock %}
