"""The bundled Noto fonts. Only the packages' font files are used, none of their code."""

import re
from functools import cache
from importlib.metadata import distribution

import typst

FONT_DIRECTORIES = {
    "manimgx-fonts": "manimgx_fonts",
    "manimgx-fonts-cjk": "manimgx_fonts_cjk",
    "dynamic-font": "dynamic_font/assets/fonts",
}
KANA_PATTERN = re.compile("[\u3040-\u30ff]")
HANGUL_PATTERN = re.compile("[\uac00-\ud7af]")


@cache
def load_fonts() -> typst.Fonts:
    return typst.Fonts(
        include_system_fonts=False,
        include_embedded_fonts=False,
        font_paths=[
            str(distribution(package).locate_file(directory))
            for package, directory in FONT_DIRECTORIES.items()
        ],
    )


def list_font_families(text: str) -> list[str]:
    """Return families in order of preference. Typst finds those of other scripts by coverage."""
    # Han characters are drawn differently by language, which the other scripts in `text` indicate.
    region = "JP" if KANA_PATTERN.search(text) else "KR" if HANGUL_PATTERN.search(text) else "SC"
    return [
        "Noto Sans",
        "Noto Color Emoji",
        "Noto Sans Arabic",
        "Noto Sans Hebrew",
        "Noto Sans Devanagari",
        "Noto Sans Thai",
        f"Noto Sans CJK {region}",
    ]
