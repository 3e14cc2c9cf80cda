{% extends "form_page.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts.mail_sent_title") }}{% endblock %}
{% block introduction %}{{ t("accounts." ~ purpose ~ "_sent") }}{% endblock %}
{% block form %}
<div class="card surface row">
  <span class="tile accent">{{ ui.icon("mail") }}</span>
  <div class="grow">
    <strong>{{ email }}</strong>
    <p class="caption">{{ t("accounts.mail_sent_hint") }}</p>
  </div>
</div>
<div class="stack tight">
  <a class="button primary" href="{{ sign_in_url }}">{{ t("accounts.back_to_sign_in") }}</a>
  <a class="link centered" href="">{{ t("accounts.use_other_address") }}</a>
</div>
{% endblock %}
