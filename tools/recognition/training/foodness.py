"""Fits a linear probe that tells food from background in each cell of a feature map."""

import torch
from torch import nn

from .dataset import Photo
from .encoder import Encoder
from .views import WHOLE_PHOTO_SIZE, View

CELL_SAMPLING_STEP = 5
RIDGE_PENALTY = 0.05
# Turns the least-squares output, which aims at 0 and 1, into a logit.
LOGIT_SCALE = 6


def get_cell_centres(grid_size: int) -> torch.Tensor:
    """Returns the x and y of each cell in fractions of the photo, with shape [cells, 2]."""
    positions = (torch.arange(grid_size) + 0.5) / grid_size
    return torch.cartesian_prod(positions, positions).flip(1)


def get_box_corners(photo: Photo) -> torch.Tensor:
    corners = [[box.left, box.top, box.right, box.bottom] for _, box in photo.boxes]
    return torch.tensor(corners, dtype=torch.float32).reshape(-1, 4)


def compute_box_distances(corners: torch.Tensor, grid_size: int) -> torch.Tensor:
    """Returns [boxes, cells]: 0 at a box's centre and 1 on its inscribed ellipse."""
    centres = (corners[:, None, :2] + corners[:, None, 2:]) / 2
    radii = (corners[:, None, 2:] - corners[:, None, :2]) / 2
    return ((get_cell_centres(grid_size) - centres) / radii).norm(dim=2)


def fit_foodness(photos: list[Photo], encoder: Encoder) -> nn.Conv2d:
    views = [View(photo, WHOLE_PHOTO_SIZE) for photo in photos if photo.boxes or not photo.labels]
    grid_size = encoder.load_feature_map(views[0]).shape[-1]
    cells = encoder.map_views(
        views, lambda features: features[0].flatten(1).T[::CELL_SAMPLING_STEP]
    )
    no_box = torch.full((1, grid_size**2), torch.inf)
    distances = torch.stack(
        [
            torch.cat([no_box, compute_box_distances(get_box_corners(view.photo), grid_size)]).amin(
                0
            )
            for view in views
        ]
    )[:, ::CELL_SAMPLING_STEP].flatten()

    is_unambiguous = (distances - 1).abs() > 0.2
    cells, targets = cells[is_unambiguous], (distances[is_unambiguous] < 1).float()
    mean = cells.mean(0)
    cells -= mean
    covariance = cells.T @ cells / len(cells) + RIDGE_PENALTY * torch.eye(len(mean))
    weights = torch.linalg.solve(covariance, cells.T @ targets / len(cells))

    probe = nn.Conv2d(len(mean), 1, kernel_size=1).requires_grad_(False)
    probe.weight.copy_(LOGIT_SCALE * weights.view(1, -1, 1, 1))
    probe.bias.copy_(LOGIT_SCALE * (targets.mean() - mean @ weights - 0.5))
    return probe
