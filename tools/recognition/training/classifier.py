"""The dish classifier: three small heads on the cells of the feature map that show food."""

import torch
from torch import nn
from torch.nn import functional

POOLED_HIDDEN_SIZE = 512
ADAPTER_SIZE = 1024


def compute_cell_weights(features: torch.Tensor, foodness: nn.Conv2d) -> torch.Tensor:
    """Returns weights that sum to 1, in proportion to each cell's probability of food."""
    probabilities = foodness(features).sigmoid().flatten() + 1e-4
    return probabilities / probabilities.sum()


def flatten_cells(features: torch.Tensor) -> torch.Tensor:
    """Turns [1, channels, rows, columns] into [cells, channels]."""
    return features[0].flatten(1).transpose(0, 1)


def pool_cells(cells: torch.Tensor, weights: torch.Tensor) -> torch.Tensor:
    """Returns each channel's weighted root mean square, with shape [1, channels]."""
    return (weights[None] @ (cells * cells)).sqrt()


class PooledHead(nn.Module):
    """A perceptron with one hidden layer, on the pooled features."""

    def __init__(self, pooled: torch.Tensor, class_count: int) -> None:
        super().__init__()
        self.mean = pooled.mean(0)
        self.deviation = pooled.std(0) + 0.01
        self.layers = nn.Sequential(
            nn.Dropout(0.25),
            nn.Linear(len(self.mean), POOLED_HIDDEN_SIZE),
            nn.GELU(),
            nn.Dropout(0.4),
            nn.Linear(POOLED_HIDDEN_SIZE, class_count),
        )

    def standardize_features(self, pooled: torch.Tensor) -> torch.Tensor:
        return (pooled - self.mean) / self.deviation

    def forward(self, pooled: torch.Tensor) -> torch.Tensor:
        return self.layers(self.standardize_features(pooled))


class AdapterHead(nn.Module):
    """Learns features of food in each cell, such as peas or okra, before it pools the cells."""

    def __init__(self, input_size: int, class_count: int) -> None:
        super().__init__()
        self.adapter = nn.Sequential(nn.Linear(input_size, ADAPTER_SIZE), nn.ReLU(inplace=True))
        self.output = nn.Sequential(
            nn.BatchNorm1d(ADAPTER_SIZE, affine=False),
            nn.Dropout(0.3),
            nn.Linear(ADAPTER_SIZE, class_count),
        )
        nn.init.zeros_(self.output[-1].weight)

    def forward(self, cells: torch.Tensor, weights: torch.Tensor | None = None) -> torch.Tensor:
        """Takes [batch, cells, input_size]. Without `weights`, the cells count equally."""
        adapted = self.adapter(cells.flatten(0, 1))
        if weights is None:
            pooled = adapted.view(len(cells), -1, ADAPTER_SIZE).mean(1)
        else:
            pooled = weights[None] @ adapted
        return self.output((pooled + 0.01).sqrt())


class Classifier(nn.Module):
    """Maps one feature map to log-likelihoods, averaged over the heads, and an embedding."""

    def __init__(
        self,
        foodness: nn.Conv2d,
        pooled_head: PooledHead,
        cell_projections: list[nn.Linear],
        adapter_heads: list[AdapterHead],
        embedding_projection: nn.Linear,
        temperature: float,
    ) -> None:
        super().__init__()
        self.foodness = foodness
        self.pooled_head = pooled_head
        self.cell_projections = nn.ModuleList(cell_projections)
        self.adapter_heads = nn.ModuleList(adapter_heads)
        self.embedding_projection = embedding_projection
        self.temperature = temperature

    def forward(self, encoder_output: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        features = encoder_output.relu().sqrt()
        cells, weights = flatten_cells(features), compute_cell_weights(features, self.foodness)
        pooled = pool_cells(cells, weights)
        projected_cells = project_cells(cells, list(self.cell_projections))
        head_logits = [self.pooled_head(pooled)] + [
            head(inputs[None], weights)
            for head, inputs in zip(self.adapter_heads, projected_cells, strict=True)
        ]
        logits = torch.stack(head_logits).mean(0) / self.temperature
        embedding = self.embedding_projection(self.pooled_head.standardize_features(pooled))
        return logits.log_softmax(1), functional.normalize(embedding)


def project_cells(cells: torch.Tensor, projections: list[nn.Linear]) -> list[torch.Tensor]:
    """Applies each projection to its own consecutive range of channels."""
    channel_ranges = cells.split([projection.in_features for projection in projections], dim=1)
    return [project(part) for project, part in zip(projections, channel_ranges, strict=True)]
