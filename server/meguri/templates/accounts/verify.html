{% extends "form_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts.verify_title") }}{% endblock %}
{% block introduction %}{{ t("accounts.verify_introduction", email=email) }}{% endblock %}
{% block form %}
{% call ui.form(t("accounts.create_account"), errors) %}
{{ ui.username_hint(email) }}
{{ ui.field("display_name", t("accounts.display_name"), "nickname", value=display_name, hint=t("accounts.display_name_hint"), error=errors.get("display_name")) }}
{{ ui.field("password", t("accounts.password"), "new-password", type="password", hint=t("accounts.password_hint"), error=errors.get("password")) }}
{% endcall %}
{% endblock %}
