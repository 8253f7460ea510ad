"""Runs the frozen encoder and caches its feature maps on disk."""

import hashlib
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import numpy as np
import onnxruntime
import torch
from numpy.typing import NDArray
from tqdm import tqdm

from .views import View, render_view


class Encoder:
    def __init__(self, model_path: Path, cache_directory: Path, thread_count: int) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(model_path, options)
        self.thread_count = thread_count
        model_hash = hashlib.sha256(model_path.read_bytes()).hexdigest()
        self.cache_directory = cache_directory / model_hash[:16]
        self.cache_directory.mkdir(parents=True, exist_ok=True)

    def encode_pixels(self, pixels: NDArray[np.float32]) -> NDArray[np.float32]:
        """Returns features with shape [1, channels, rows, columns]."""
        return np.asarray(self.session.run(["features"], {"pixels": pixels})[0])

    def load_feature_map(self, view: View) -> torch.Tensor:
        """Returns the square root of the features, which the cache quantises to one byte."""
        path = self.cache_directory / hashlib.sha256(view.cache_key.encode()).hexdigest()
        if not path.exists():
            values = np.sqrt(self.encode_pixels(render_view(view)).clip(min=0))
            step = values.max() / 255
            temporary_path = self.cache_directory / f"{uuid4()}.tmp"
            with temporary_path.open("wb") as output_file:
                np.save(output_file, step)
                np.save(output_file, np.rint(values / step).astype(np.uint8))
            temporary_path.replace(path)
        with path.open("rb") as input_file:
            step = float(np.load(input_file))
            return torch.from_numpy(np.load(input_file)).float().mul_(step)

    def map_views(
        self, views: Sequence[View], transform: Callable[[torch.Tensor], torch.Tensor]
    ) -> torch.Tensor:
        """Concatenates `transform` of each view's feature map, which is too large to keep."""

        def transform_view(view: View) -> NDArray[np.float32]:
            with torch.no_grad():
                return np.array(transform(self.load_feature_map(view)).numpy())

        with ThreadPoolExecutor(self.thread_count, initializer=limit_threads) as executor:
            results = list(tqdm(executor.map(transform_view, views), "Encoding", len(views)))
        torch.set_num_threads(self.thread_count)
        return torch.from_numpy(np.concatenate(results))


def limit_threads() -> None:
    torch.set_num_threads(1)
