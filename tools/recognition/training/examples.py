"""Lists the labelled views that the classifier is trained on."""

import random
from collections import Counter
from dataclasses import dataclass

from .dataset import Box, Photo
from .views import (
    LARGE_CROP_SIZE,
    SMALL_CROP_SIZE,
    WHOLE_PHOTO_SIZE,
    View,
    create_random_view,
    get_crop_size,
)
from .vocabulary import NON_FOOD, SEVERAL_DISHES, get_photo_label

SCALE_RANGE_BY_CROP_SIZE = {SMALL_CROP_SIZE: (0.5, 0.9), LARGE_CROP_SIZE: (0.55, 0.9)}
# A label with few photos gets several crops of each, to approach this count.
CROP_COUNT_PER_LABEL = 60
MAX_CROP_COUNT_PER_PHOTO = 3
MIN_BOX_SIDE = 0.08
MAX_BOX_COUNT_PER_LABEL = 2
BACKGROUND_CROP_COUNT = 3
BACKGROUND_ATTEMPT_COUNT = 60


@dataclass(frozen=True)
class Example:
    view: View
    label: str


def create_box_examples(photo: Photo) -> list[Example]:
    examples: list[Example] = []
    for label, box in photo.boxes:
        label_count = sum(example.label == label for example in examples)
        if min(box.width, box.height) >= MIN_BOX_SIDE and label_count < MAX_BOX_COUNT_PER_LABEL:
            examples.append(Example(View(photo, get_crop_size(box), box), label))
    return examples


def create_background_examples(photo: Photo) -> list[Example]:
    """Returns crops of table and crockery that touch no box, labelled as non-food."""
    if not (photo.is_fully_boxed and photo.boxes):
        return []
    generator = random.Random(photo.path.name)
    crops: list[Box] = []
    for _ in range(BACKGROUND_ATTEMPT_COUNT):
        side = generator.uniform(0.12, 0.3)
        left, top = generator.uniform(0, 1 - side), generator.uniform(0, 1 - side)
        crop = Box(left, top, left + side, top + side)
        if not any(crop.has_overlap(box) for _, box in photo.boxes):
            crops.append(crop)
    return [
        Example(View(photo, SMALL_CROP_SIZE, crop), NON_FOOD)
        for crop in crops[:BACKGROUND_CROP_COUNT]
    ]


def create_crop_examples(photos: list[Photo]) -> list[Example]:
    examples: list[Example] = []
    photo_counts = Counter(get_photo_label(photo) for photo in photos)
    for photo in photos:
        label = get_photo_label(photo)
        if photo.boxes or label == SEVERAL_DISHES:
            continue
        crop_count = max(1, round(CROP_COUNT_PER_LABEL / photo_counts[label]))
        examples += [
            Example(create_random_view(photo, size, scale_range, index), label)
            for size, scale_range in SCALE_RANGE_BY_CROP_SIZE.items()
            for index in range(min(crop_count, MAX_CROP_COUNT_PER_PHOTO))
        ]
    return examples


def create_whole_photo_example(photo: Photo) -> Example:
    return Example(View(photo, WHOLE_PHOTO_SIZE), get_photo_label(photo))


def create_examples(photos: list[Photo]) -> list[Example]:
    return [
        *(create_whole_photo_example(photo) for photo in photos),
        *(example for photo in photos for example in create_box_examples(photo)),
        *(example for photo in photos for example in create_background_examples(photo)),
        *create_crop_examples(photos),
    ]
