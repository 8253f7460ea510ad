"""Trains the serving detector and the dish classifier on a frozen encoder."""

import argparse
from pathlib import Path

import torch

from .classifier_training import print_validation_scores, train_classifier
from .dataset import check_sources, load_photos
from .detector import train_detector
from .encoder import Encoder
from .examples import create_examples, create_whole_photo_example
from .export import export_model
from .foodness import fit_foodness
from .vocabulary import REPOSITORY_DIRECTORY, Vocabulary


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser("npm run photos:train --", description=__doc__)
    add_argument = parser.add_argument
    add_argument("data_directories", nargs="+", type=Path, help="each has photos/manifest.jsonl")
    add_argument("--encoder", type=Path, required=True, help="an ONNX file")
    add_argument("--exclude", nargs="+", default=[], metavar="SOURCE", help="sources to ignore")
    add_argument("--validate", nargs="+", default=[], metavar="SOURCE", help="sources to hold out")
    add_argument("--temperature", type=float, default=0.9, help="calibrates the confidence")
    add_argument("--threads", type=int, default=2)
    add_argument("--cache", type=Path, default=REPOSITORY_DIRECTORY / ".cache/photo-features")
    add_argument(
        "--output", type=Path, default=REPOSITORY_DIRECTORY / "server/src/recognition/data"
    )
    return parser.parse_args()


def train_model(arguments: argparse.Namespace) -> None:
    torch.manual_seed(0)
    # Denormal numbers in the optimiser's state would slow training on a CPU.
    torch.set_flush_denormal(True)
    photos = load_photos(arguments.data_directories, arguments.exclude)
    check_sources(photos, arguments.validate)
    training_photos = [photo for photo in photos if photo.source not in arguments.validate]
    vocabulary = Vocabulary(photos)
    examples = [
        example
        for example in create_examples(photos)
        if example.view.photo.source not in arguments.validate
        and any(vocabulary.get_class_mask(example.label))
    ]
    print(f"{len(training_photos)} photos, {len(vocabulary.class_names)} classes")

    encoder = Encoder(arguments.encoder, arguments.cache, arguments.threads)
    foodness = fit_foodness(training_photos, encoder)
    detector = train_detector(training_photos, encoder, foodness)
    classifier = train_classifier(examples, vocabulary, encoder, foodness, arguments.temperature)
    export_model(classifier, detector, vocabulary.class_names, encoder, arguments.output)

    if arguments.validate:
        held_out = [
            create_whole_photo_example(photo)
            for photo in photos
            if photo.source in arguments.validate
        ]
        print_validation_scores(classifier, held_out, vocabulary, encoder)


train_model(parse_arguments())
