"""Trains a class-agnostic detector that puts a box around each serving or piece."""

import torch
from torch import nn
from torch.nn import functional

from .dataset import Photo
from .encoder import Encoder
from .foodness import compute_box_distances, get_box_corners, get_cell_centres
from .optimization import fit_module, fit_projection
from .views import DETECTOR_SIZE, View, create_random_view

PROJECTION_SIZE = 191
HIDDEN_SIZE = 64
AUGMENTED_VIEW_COUNT = 4
CENTRE_DEVIATION = 0.5


def create_layers() -> nn.Sequential:
    layers: list[nn.Module] = [nn.Dropout2d(0.1)]
    input_size = PROJECTION_SIZE + 1
    for kernel_size, dilation in [(1, 1), (3, 1), (3, 2)]:
        convolution = nn.Conv2d(
            input_size,
            HIDDEN_SIZE,
            kernel_size,
            padding=dilation * (kernel_size // 2),
            dilation=dilation,
        )
        block = nn.Sequential(convolution, nn.BatchNorm2d(HIDDEN_SIZE), nn.ReLU())
        layers.append(Residual(block) if input_size == HIDDEN_SIZE else block)
        input_size = HIDDEN_SIZE
    return nn.Sequential(*layers, nn.Conv2d(HIDDEN_SIZE, 5, kernel_size=3, padding=1))


class Residual(nn.Module):
    def __init__(self, block: nn.Module) -> None:
        super().__init__()
        self.block = block

    def forward(self, inputs: torch.Tensor) -> torch.Tensor:
        return inputs + self.block(inputs)


class Detector(nn.Module):
    def __init__(self, foodness: nn.Conv2d, projection: nn.Linear, grid_size: int) -> None:
        super().__init__()
        self.foodness = foodness
        self.projection = projection
        self.cell_centres = get_cell_centres(grid_size)
        self.layers = create_layers()

    def reduce_features(self, features: torch.Tensor) -> torch.Tensor:
        """Returns the input of `layers`. Channel 0 is the probability of food."""
        projected = self.projection(features.permute(0, 2, 3, 1)).permute(0, 3, 1, 2)
        return torch.cat([self.foodness(features).sigmoid(), projected], dim=1)

    def predict_boxes(self, reduced: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        """Returns each cell's logit of being a box's centre, and that box's corners."""
        outputs = self.layers(reduced).flatten(2).transpose(1, 2)
        margins = 0.25 * functional.softplus(outputs[..., 1:])
        corners = [self.cell_centres - margins[..., :2], self.cell_centres + margins[..., 2:]]
        return outputs[..., 0], torch.cat(corners, dim=2)

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        logits, corners = self.predict_boxes(self.reduce_features(features.relu().sqrt()))
        return logits.sigmoid(), corners.clamp(0, 1)


def get_view_corners(view: View) -> torch.Tensor:
    """Returns the corners, in fractions of the view, of the boxes that the view shows."""
    crop = view.crop
    origin = torch.tensor([crop.left, crop.top] * 2)
    extent = torch.tensor([crop.width, crop.height] * 2)
    corners = ((get_box_corners(view.photo) - origin) / extent).clamp(0, 1)
    if view.is_mirrored:
        corners[:, [0, 2]] = 1 - corners[:, [2, 0]]
    return corners[(corners[:, 2:] - corners[:, :2]).amin(1) > 0.06]


def create_targets(view: View, food_probabilities: torch.Tensor) -> torch.Tensor:
    """Returns [cells, 7]: centre score, its loss weight, box loss weight and box corners."""
    grid_size = food_probabilities.shape[-1]
    targets = torch.zeros(grid_size**2, 7)
    # Most sources box only a few kinds of food, so a cell that looks like food is no negative.
    targets[:, 1] = 1 if view.photo.is_fully_boxed else (1 - food_probabilities.flatten()) ** 6
    corners = get_view_corners(view)
    if len(corners) == 0:
        return targets
    distances = compute_box_distances(corners, grid_size)
    log_scores = -0.5 * (distances / CENTRE_DEVIATION) ** 2
    scores = (log_scores - log_scores.amax(1, keepdim=True)).exp()
    cell_scores, box_indexes = scores.max(0)
    # Every box has the same total weight, whatever its size.
    box_weights = cell_scores * (cell_scores > 0.15) / scores.sum(1)[box_indexes]
    targets[:, 0] = cell_scores
    targets[:, 1] = torch.where(distances.amin(0) < 1, 1, targets[:, 1]) + 4 * box_weights
    targets[:, 2] = box_weights
    targets[:, 3:] = corners[box_indexes]
    return targets


def compute_overlaps(first: torch.Tensor, second: torch.Tensor) -> torch.Tensor:
    """Returns the intersection over union of corresponding boxes."""
    starts = torch.maximum(first[..., :2], second[..., :2])
    intersections = (torch.minimum(first[..., 2:], second[..., 2:]) - starts).relu().prod(-1)
    areas = [(boxes[..., 2:] - boxes[..., :2]).prod(-1) for boxes in (first, second)]
    return intersections / (areas[0] + areas[1] - intersections + 1e-6)


def create_detector_views(photos: list[Photo]) -> list[View]:
    boxed_photos = [photo for photo in photos if photo.boxes]
    non_food_photos = [photo for photo in photos if not photo.labels][::3]
    return [View(photo, DETECTOR_SIZE) for photo in boxed_photos + non_food_photos] + [
        create_random_view(photo, DETECTOR_SIZE, (0.7, 1), index)
        for photo in boxed_photos
        if photo.is_fully_boxed
        for index in range(AUGMENTED_VIEW_COUNT)
    ]


def train_detector(photos: list[Photo], encoder: Encoder, foodness: nn.Conv2d) -> Detector:
    views = create_detector_views(photos)
    grid_size = encoder.load_feature_map(views[0]).shape[-1]
    cells = encoder.map_views(views[::4], lambda features: features[0].flatten(1).T[::17])
    detector = Detector(foodness, fit_projection(cells, PROJECTION_SIZE), grid_size)
    inputs = encoder.map_views(views, detector.reduce_features)
    targets = torch.stack(
        [create_targets(view, reduced[0]) for view, reduced in zip(views, inputs, strict=True)]
    )

    def compute_loss(indexes: torch.Tensor) -> torch.Tensor:
        logits, corners = detector.predict_boxes(inputs[indexes])
        batch = targets[indexes]
        score_loss = functional.binary_cross_entropy_with_logits(
            logits, batch[..., 0], batch[..., 1]
        )
        box_losses = (1 - compute_overlaps(corners, batch[..., 3:])) * batch[..., 2]
        return score_loss + 20 * box_losses.mean()

    fit_module(
        detector.layers,
        compute_loss,
        len(views),
        epoch_count=12,
        batch_size=32,
        learning_rate=4e-3,
        weight_decay=0.1,
    )
    return detector
