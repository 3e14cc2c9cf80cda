{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ t("accounts.account") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/checklists.css">{% endblock %}
{% block content %}
<h1>{{ t("accounts.account") }}</h1>
{% if notice %}{{ ui.notice(t("accounts.notice_" ~ notice), "success") }}{% endif %}
<section class="card surface stack">
  <div class="row">
    <span class="tile">{{ ui.icon("person") }}</span>
    <div class="grow">
      <h2>{{ account.display_name }}</h2>
      <p class="caption">{{ account.email }}</p>
    </div>
  </div>
  <hr>
  {% set membership = "paid" if account.is_paid_member else "unpaid" %}
  <div class="row">
    <span class="tile{{ ' accent' if account.is_paid_member }}">{{ ui.icon("check" if account.is_paid_member else "lock") }}</span>
    <div class="grow">
      <h3>{{ t("accounts." ~ membership ~ "_title") }}</h3>
      <p class="caption">{{ t("accounts." ~ membership ~ "_description") }}</p>
    </div>
  </div>
</section>
{% include "checklists/section.html" %}
<div class="actions wide">
  <form method="post" action="/account/sign-out">
    {{ ui.csrf_field() }}
    <button class="button">{{ ui.icon("sign-out") }}{{ t("accounts.sign_out") }}</button>
  </form>
  <a class="button danger" href="/account/delete">{{ ui.icon("trash") }}{{ t("accounts.delete_account") }}</a>
</div>
{% endblock %}
