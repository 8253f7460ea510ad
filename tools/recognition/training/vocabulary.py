"""Maps the manifest's labels to the classifier's classes."""

import json
from collections import Counter
from pathlib import Path

from .dataset import Photo

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
FOOD_TABLE_PATH = REPOSITORY_DIRECTORY / "core/src/foods/foods.generated.json"

NON_FOOD = "non_food"
SEVERAL_DISHES = "thali"
MIN_EXAMPLE_COUNT = 5

# A partial label says only that the food belongs to one of these food table categories.
CATEGORIES_BY_PARTIAL_LABEL = {
    "any_sabzi": {"sabzi"},
    "any_paneer": {"paneer"},
    "any_chicken": {"chicken"},
    "any_meat": {"chicken", "meat"},
    "any_sweet": {"sweet"},
    "any_curry": {"curry", "dal", "paneer", "chicken", "meat", "seafood"},
}


def get_photo_label(photo: Photo) -> str:
    if not photo.labels:
        return NON_FOOD
    return photo.labels[0] if len(photo.labels) == 1 else SEVERAL_DISHES


class Vocabulary:
    """The classes: `NON_FOOD`, and every food id that has enough examples."""

    def __init__(self, photos: list[Photo]) -> None:
        foods = json.loads(FOOD_TABLE_PATH.read_text(encoding="utf-8"))
        self.categories: dict[str, str] = {food["id"]: food["category"] for food in foods}
        counts = Counter(get_photo_label(photo) for photo in photos)
        counts.update(label for photo in photos for label, _ in photo.boxes)
        self.class_names = sorted(
            label
            for label, count in counts.items()
            if count >= MIN_EXAMPLE_COUNT and (label == NON_FOOD or label in self.categories)
        )

    def get_class_mask(self, label: str) -> list[bool]:
        """Marks the classes that `label` allows. None is marked for a label that is too rare."""
        categories = CATEGORIES_BY_PARTIAL_LABEL.get(label, set())
        return [
            name == label or self.categories.get(name) in categories for name in self.class_names
        ]
