{% extends "form_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts.delete_title") }}{% endblock %}
{% block introduction %}{{ t("accounts.delete_introduction", email=account.email) }}{% endblock %}
{% block form %}
{{ ui.notice(t("accounts.delete_hint")) }}
<div class="stack tight">
  {% call ui.form(t("accounts.delete_account"), errors, button_class="primary danger") %}
  {{ ui.username_hint(account.email) }}
  {{ ui.field("password", t("accounts.password"), "current-password", type="password", error=errors.get("password")) }}
  {% endcall %}
  <a class="link centered" href="/account">{{ t("accounts.keep_account") }}</a>
</div>
{% endblock %}
