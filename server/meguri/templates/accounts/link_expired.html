{% extends "form_page.html" %}
{% block title %}{{ t("accounts.link_expired_title") }}{% endblock %}
{% block introduction %}{{ t("accounts.link_expired") }}{% endblock %}
{% block form %}
<div class="stack tight">
  <a class="button primary" href="/account/{{ 'sign-up' if purpose == 'sign_up' else 'forgot-password' }}">{{ t("accounts.request_new_link") }}</a>
  <a class="link centered" href="/account/sign-in">{{ t("accounts.sign_in") }}</a>
</div>
{% endblock %}
