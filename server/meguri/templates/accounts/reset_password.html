{% extends "form_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts.new_password_title") }}{% endblock %}
{% block introduction %}{{ t("accounts.new_password_introduction", email=email) }}{% endblock %}
{% block form %}
{% call ui.form(t("accounts.change_password"), errors) %}
{{ ui.username_hint(email) }}
{{ ui.field("password", t("accounts.new_password"), "new-password", type="password", hint=t("accounts.password_hint"), error=errors.get("password")) }}
{% endcall %}
{% endblock %}
