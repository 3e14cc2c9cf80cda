{% extends "form_page.html" %}
{% block title %}{{ t("errors." ~ code ~ "_title") }}{% endblock %}
{% block introduction %}{{ t("errors." ~ code) }}{% endblock %}
{% block form %}
{% if path != "/auth/start" %}
<a class="button primary" href="/account">{{ t("errors.open_account") }}</a>
{% elif code != "invalid_sign_in_link" %}
<a class="button primary" href="">{{ t("accounts.back_to_sign_in") }}</a>
{% endif %}
{% endblock %}
