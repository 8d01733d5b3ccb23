"""Prepares a photo or scan for OCR. Tesseract misreads digits that are small, slanted or beside a rule."""

from itertools import pairwise

from PIL import Image, ImageChops, ImageFilter, ImageStat

# In pixels: 300 dpi on A4. Small print needs it, and more only slows recognition.
SCAN_LONG_SIDE = 3500
_SKEW_ANGLES = [step / 5 for step in range(-20, 21)]
# On a scale to 255. The sizes are in pixels.
_MIN_RULE_CONTRAST = 70
_MAX_RULE_WIDTH = 4
_BAND_HEIGHT = 70


def prepare_scan(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    scale = SCAN_LONG_SIDE / max(image.size)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    image = image.convert("L").resize(size, Image.Resampling.LANCZOS)
    paper_level = ImageStat.Stat(image).median[0]
    image = image.rotate(
        _find_skew_angle(image, paper_level), Image.Resampling.BICUBIC, fillcolor=paper_level
    )
    transposed = Image.Transpose.TRANSPOSE
    rules = ImageChops.lighter(
        _find_vertical_rules(image), _find_vertical_rules(image.transpose(transposed)).transpose(transposed)
    )
    # Blurring widens the mask to the rules' soft edges and to the points where they cross.
    image.paste(paper_level, mask=rules.filter(ImageFilter.BoxBlur(3)).point(lambda level: 255 * (level > 0)))
    return image


def _find_skew_angle(image: Image.Image, paper_level: int) -> float:
    """Lines of text are level when the brightness changes most sharply from row to row."""
    thumbnail = image.reduce(4)

    def measure_sharpness(angle: float) -> int:
        rotated = thumbnail.rotate(angle, fillcolor=paper_level)
        row_levels = rotated.resize((1, rotated.height), Image.Resampling.BOX).tobytes()
        return sum((upper - lower) ** 2 for upper, lower in pairwise(row_levels))

    return max(sorted(_SKEW_ANGLES, key=abs), key=measure_sharpness)


def _find_vertical_rules(image: Image.Image) -> Image.Image:
    """Return a mask of the thin dark strokes that fill a band taller than any character."""
    sides = ImageChops.darker(
        *(ImageChops.offset(image, shift, 0) for shift in (-_MAX_RULE_WIDTH, _MAX_RULE_WIDTH))
    )
    strokes = ImageChops.subtract(sides, image).point(lambda contrast: 255 * (contrast > _MIN_RULE_CONTRAST))
    # The threshold allows for the gaps where horizontal rules cross.
    bands = strokes.reduce((1, _BAND_HEIGHT)).point(lambda coverage: 255 * (coverage > 230))
    # A rule ends somewhere within the bands above and below the ones that it fills.
    bands = ImageChops.lighter(
        bands, ImageChops.lighter(*(ImageChops.offset(bands, 0, shift) for shift in (-1, 1)))
    )
    rule_areas = bands.resize((image.width, bands.height * _BAND_HEIGHT), Image.Resampling.NEAREST)
    return ImageChops.darker(strokes, rule_areas.crop((0, 0, *image.size)))
