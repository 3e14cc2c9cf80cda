{% extends "base.html" %}
{% block head %}<link rel="stylesheet" href="/static/checklists.css">{% endblock %}
