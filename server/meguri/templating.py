"""Renders the Jinja templates of pages and mail."""

from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from meguri.i18n import Language, translate

environment = Environment(
    loader=PackageLoader("meguri"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, language: Language, /, **values: object) -> str:
    template = environment.get_template(template_name)
    return template.render(language=language, t=partial(translate, language), **values)
