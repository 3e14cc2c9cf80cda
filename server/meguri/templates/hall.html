{# A hall map with a route between three pins. A phone shows only its middle band. #}
{% macro island(x, y, row_count) %}
{% for row in range(row_count) %}
{% for number in (row + row_count + 1, row_count - row) %}
<rect class="hall-table" x="{{ x + loop.index0 * 36 }}" y="{{ y + row * 36 }}" width="36" height="36"/>
<text class="hall-number" x="{{ x + loop.index0 * 36 + 18 }}" y="{{ y + row * 36 + 18 }}">{{ "%02d" % number }}</text>
{% endfor %}
{% endfor %}
{% endmacro %}
{% macro pin(x, y, number, color) %}
<circle class="hall-pin" cx="{{ x }}" cy="{{ y }}" r="18" fill="{{ color }}"/>
<text class="hall-pin-number" x="{{ x }}" y="{{ y }}">{{ number }}</text>
{% endmacro %}
<div class="hall" aria-hidden="true">
  <svg viewBox="0 0 480 640" preserveAspectRatio="xMidYMid slice">
    {% for block in "ABCD" %}
    {% set x = 20 + loop.index0 * 128 %}
    {{ island(x, -10, 8) }}
    <text class="hall-block" x="{{ x + 36 }}" y="302">{{ block }}</text>
    {{ island(x, 348, 9) }}
    {% endfor %}
    <path class="hall-route" d="M120 640V330H376V0"/>
    {{ pin(76, 362, 1, "#FF944A") }}
    {{ pin(292, 362, 4, "#00B54A") }}
    {{ pin(332, 188, 5, "#00B5FF") }}
  </svg>
</div>
