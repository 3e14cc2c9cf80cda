{% extends "form_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts.sign_in") }}{% endblock %}
{% block introduction %}{{ t("accounts.sign_in_to_app" if return_to else "accounts.sign_in_to_account") }}{% endblock %}
{% block form %}
{% set query = "?" ~ {"return_to": return_to} | urlencode if return_to else "" %}
{% if notice %}{{ ui.notice(t("accounts.notice_" ~ notice), "success") }}{% endif %}
<div class="stack tight">
  {% call ui.form(t("accounts.sign_in"), errors) %}
  {{ ui.field("email", t("accounts.email"), "username", type="email", value=email, error=errors.get("email")) }}
  {{ ui.field("password", t("accounts.password"), "current-password", type="password", error=errors.get("password")) }}
  {% endcall %}
  <a class="link centered" href="/account/forgot-password{{ query }}">{{ t("accounts.forgot_password") }}</a>
  <a class="button" href="/account/sign-up{{ query }}">{{ t("accounts.sign_up_title") }}</a>
</div>
{% endblock %}
