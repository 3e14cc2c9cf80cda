{% extends "base.html" %}
{% block head %}<link rel="stylesheet" href="/static/form_page.css">{% endblock %}
{% block body_class %}form-page{% endblock %}
{% block illustration %}{% include "hall.html" %}{% endblock %}
{% block content %}
<div class="stack tight">
  <h1>{{ self.title() }}</h1>
  <p class="muted">{% block introduction %}{% endblock %}</p>
</div>
{% block form %}{% endblock %}
{% endblock %}
