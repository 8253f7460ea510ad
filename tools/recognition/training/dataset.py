"""Reads the training photos from `photos/manifest.jsonl` in each data directory."""

import json
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Box:
    """A rectangle in fractions of the photo's size, from the top-left corner."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    def has_overlap(self, other: "Box") -> bool:
        is_overlapping_in_x = self.left < other.right and other.left < self.right
        return is_overlapping_in_x and self.top < other.bottom and other.top < self.bottom


FULL_FRAME = Box(0, 0, 1, 1)


@dataclass(frozen=True)
class Photo:
    path: Path
    source: str
    labels: tuple[str, ...]
    """Empty for a photo without food."""
    boxes: tuple[tuple[str, Box], ...]
    is_fully_boxed: bool
    """True when every food in the photo has a box, so the rest is background."""


def load_photos(data_directories: list[Path], excluded_sources: list[str]) -> list[Photo]:
    """Loads `split: train`. A later directory's row replaces an earlier one with the same file."""
    photos_by_file: dict[str, Photo] = {}
    for data_directory in data_directories:
        photo_directory = data_directory / "photos"
        for line in (photo_directory / "manifest.jsonl").read_text(encoding="utf-8").splitlines():
            row = json.loads(line)
            if row["split"] != "train":
                continue
            photos_by_file[row["file"]] = Photo(
                path=photo_directory / row["file"],
                source=row["source"],
                labels=tuple(row["labels"]),
                boxes=tuple(
                    (
                        box["label"],
                        Box(box["x"], box["y"], box["x"] + box["w"], box["y"] + box["h"]),
                    )
                    for box in row.get("boxes", [])
                    if box["label"] != "thali"
                ),
                is_fully_boxed=row.get("fully_boxed", not row["labels"]),
            )
    photos = list(photos_by_file.values())
    check_sources(photos, excluded_sources)
    return [photo for photo in photos if photo.source not in excluded_sources]


def check_sources(photos: list[Photo], sources: list[str]) -> None:
    unknown_sources = set(sources) - {photo.source for photo in photos}
    if unknown_sources:
        raise SystemExit(f"No training photo has the source {', '.join(sorted(unknown_sources))}.")
