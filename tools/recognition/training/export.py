"""Writes the trained heads and their metadata for the server."""

import hashlib
import json
from pathlib import Path

import numpy as np
import onnx
import torch
from numpy.typing import NDArray

from . import views
from .classifier import Classifier
from .detector import Detector
from .encoder import Encoder

CHECK_IMAGE_SIZE = 256
MIN_COMPRESSED_TENSOR_SIZE = 10_000


def create_check_image(size: int) -> NDArray[np.float32]:
    """Returns the pixels of the server's `createCheckImage`."""
    _, rows, columns, channels = np.indices((1, size, size, 3))
    return np.asarray((columns * (channels + 1) + rows * (3 - channels)) % 256, dtype=np.float32)


def compress_weights(model_path: Path) -> None:
    """Stores large tensors as float16. ONNX Runtime converts them back when it loads the model."""
    model = onnx.load(model_path)
    for tensor in model.graph.initializer:
        values, name = onnx.numpy_helper.to_array(tensor), tensor.name
        if values.size >= MIN_COMPRESSED_TENSOR_SIZE:
            tensor.CopyFrom(
                onnx.numpy_helper.from_array(values.astype(np.float16), f"{name}_float16")
            )
            cast = onnx.helper.make_node("Cast", [tensor.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)
    onnx.save(model, model_path)


def export_model(
    classifier: Classifier,
    detector: Detector,
    class_names: list[str],
    encoder: Encoder,
    output_directory: Path,
) -> None:
    check_features, detector_features = (
        torch.from_numpy(encoder.encode_pixels(create_check_image(size)))
        for size in (CHECK_IMAGE_SIZE, views.DETECTOR_SIZE)
    )
    output_directory.mkdir(parents=True, exist_ok=True)
    classifier_path = output_directory / "classifier.onnx"
    detector_path = output_directory / "detector.onnx"
    # The TorchScript exporter is used because the newer one stores local file paths in the model.
    torch.onnx.export(
        classifier.eval(),
        (check_features,),
        classifier_path,
        input_names=["features"],
        output_names=["logits", "embedding"],
        dynamic_axes={"features": {2: "rows", 3: "columns"}},
        dynamo=False,
    )
    torch.onnx.export(
        detector.eval(),
        (detector_features,),
        detector_path,
        input_names=["features"],
        output_names=["scores", "corners"],
        dynamo=False,
    )
    compress_weights(classifier_path)
    compress_weights(detector_path)
    _, check_embeddings = classifier(check_features)
    metadata = {
        "version": hashlib.sha256(classifier_path.read_bytes()).hexdigest()[:12],
        "views": {
            "detectorSize": views.DETECTOR_SIZE,
            "wholePhotoSize": views.WHOLE_PHOTO_SIZE,
            "largeCropSize": views.LARGE_CROP_SIZE,
            "smallCropSize": views.SMALL_CROP_SIZE,
            "minLargeCropArea": views.MIN_LARGE_CROP_AREA,
        },
        "classNames": class_names,
        "checkEmbedding": [round(value, 4) for value in check_embeddings[0].tolist()],
    }
    (output_directory / "model.generated.json").write_text(f"{json.dumps(metadata)}\n")
