"""Describes and renders the crops of a photo that the encoder sees."""

import math
import random
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageEnhance, ImageOps

from .dataset import FULL_FRAME, Box, Photo

# The server reads these from the metadata file and builds the same views.
DETECTOR_SIZE = 384
WHOLE_PHOTO_SIZE = 256
LARGE_CROP_SIZE = 224
SMALL_CROP_SIZE = 160
MIN_LARGE_CROP_AREA = 0.25


@dataclass(frozen=True)
class View:
    photo: Photo
    size: int
    crop: Box = FULL_FRAME
    is_mirrored: bool = False
    degradation_seed: int | None = None
    """Seeds a simulation of a phone camera in poor light."""

    @property
    def cache_key(self) -> str:
        fields = (
            self.photo.path.name,
            self.size,
            self.crop,
            self.is_mirrored,
            self.degradation_seed,
        )
        return repr(fields)


def get_crop_size(box: Box) -> int:
    return LARGE_CROP_SIZE if box.width * box.height >= MIN_LARGE_CROP_AREA else SMALL_CROP_SIZE


def create_random_view(
    photo: Photo, size: int, scale_range: tuple[float, float], index: int
) -> View:
    """Returns view number `index`: a reproducible crop near the centre of `photo`."""
    generator = random.Random(f"{photo.path.name} {size} {index}")
    scale = generator.uniform(*scale_range)
    stretch = math.exp(generator.uniform(-0.1, 0.1))
    width, height = min(1, scale * stretch), min(1, scale / stretch)
    left, top = ((1 - extent) * generator.betavariate(3, 3) for extent in (width, height))
    crop = Box(left, top, left + width, top + height)
    degradation_seed = generator.getrandbits(32) if generator.random() < 0.5 else None
    return View(photo, size, crop, index % 2 == 0, degradation_seed)


def degrade_image(image: Image.Image, seed: int) -> Image.Image:
    """Makes a styled photo duller, darker, softer and tinted."""
    generator = random.Random(seed)
    image = ImageEnhance.Color(image).enhance(generator.uniform(0.65, 1.05))
    image = ImageEnhance.Contrast(image).enhance(generator.uniform(0.7, 1.05))
    brightness, warmth = generator.uniform(0.65, 1.05), generator.uniform(-0.06, 0.12)
    gains = (brightness * (1 + warmth / 2), brightness, brightness * (1 - warmth))
    image = image.point([min(255, round(value * gain)) for gain in gains for value in range(256)])
    reduced_size = round(image.width * generator.uniform(0.45, 1))
    return image.resize((reduced_size, reduced_size)).resize(image.size)


def render_view(view: View) -> NDArray[np.float32]:
    """Returns RGB values from 0 to 255, with shape [1, size, size, 3]."""
    with Image.open(view.photo.path) as file:
        image = ImageOps.exif_transpose(file).convert("RGB")
    crop = view.crop
    pixel_box = (
        max(0, crop.left) * image.width,
        max(0, crop.top) * image.height,
        min(1, crop.right) * image.width,
        min(1, crop.bottom) * image.height,
    )
    image = image.resize((view.size, view.size), Image.Resampling.BICUBIC, pixel_box)
    if view.is_mirrored:
        image = ImageOps.mirror(image)
    if view.degradation_seed is not None:
        image = degrade_image(image, view.degradation_seed)
    return np.asarray(image, dtype=np.float32)[np.newaxis]
