"""Trains the dish classifier and scores it on held-out sources."""

import torch
from torch import nn
from torch.nn import functional

from .classifier import (
    AdapterHead,
    Classifier,
    PooledHead,
    compute_cell_weights,
    flatten_cells,
    pool_cells,
    project_cells,
)
from .encoder import Encoder
from .examples import Example
from .optimization import fit_module, fit_projection
from .vocabulary import Vocabulary

# The first half of the encoder's channels comes from its middle layers, and the second half from
# its last layer. Each half is projected to this many dimensions for an adapter of its own.
CELL_PROJECTION_SIZES = [320, 160]
EMBEDDING_SIZE = 256
STORED_CELL_COUNT = 24
BATCH_CELL_COUNT = 12
EPOCH_COUNT = 6


def sample_cells(cells: torch.Tensor, weights: torch.Tensor, cell_count: int) -> torch.Tensor:
    """Systematic sampling: a cell is picked in proportion to its weight."""
    quantiles = (torch.arange(cell_count) + 0.5) / cell_count
    return cells[torch.searchsorted(weights.cumsum(0), quantiles)]


def compute_log_counts(examples: list[Example], class_masks: torch.Tensor) -> torch.Tensor:
    """Returns, for each example, the log of every class's count among views of the same size.

    Adding these to the logits in training keeps the data set's class frequencies out of the
    weights (Menon et al., 2021), so that the server can apply its own priors.
    """
    _, size_indexes = torch.tensor([example.view.size for example in examples]).unique(
        return_inverse=True
    )
    memberships = functional.one_hot(size_indexes).float()
    counts = memberships.T @ (class_masks / class_masks.sum(1, keepdim=True))
    return (counts + 1).log()[size_indexes]


def train_classifier(
    examples: list[Example],
    vocabulary: Vocabulary,
    encoder: Encoder,
    foodness: nn.Conv2d,
    temperature: float,
) -> Classifier:
    views = [example.view for example in examples]
    class_masks = torch.tensor([vocabulary.get_class_mask(example.label) for example in examples])
    log_counts = compute_log_counts(examples, class_masks)

    def sample_food_cells(features: torch.Tensor) -> torch.Tensor:
        return sample_cells(flatten_cells(features), compute_cell_weights(features, foodness), 3)

    channel_ranges = encoder.map_views(views[::16], sample_food_cells).chunk(2, dim=1)
    projections = [
        fit_projection(cells, size)
        for cells, size in zip(channel_ranges, CELL_PROJECTION_SIZES, strict=True)
    ]

    def summarize_features(features: torch.Tensor) -> torch.Tensor:
        cells, weights = flatten_cells(features), compute_cell_weights(features, foodness)
        projected = project_cells(sample_cells(cells, weights, STORED_CELL_COUNT), projections)
        parts = [pool_cells(cells, weights), *projected]
        return torch.cat([part.flatten() for part in parts])[None].half()

    channel_count = sum(projection.in_features for projection in projections)
    part_sizes = [channel_count, *(STORED_CELL_COUNT * size for size in CELL_PROJECTION_SIZES)]
    pooled, *adapter_inputs = encoder.map_views(views, summarize_features).split(part_sizes, dim=1)

    def fit_head(head: nn.Module, inputs: torch.Tensor, learning_rate: float) -> None:
        def compute_loss(indexes: torch.Tensor) -> torch.Tensor:
            if isinstance(head, AdapterHead):
                batch = inputs[
                    indexes[:, None], torch.randperm(STORED_CELL_COUNT)[:BATCH_CELL_COUNT]
                ]
            else:
                batch = inputs[indexes]
            log_probabilities = (head(batch.float()) + log_counts[indexes]).log_softmax(1)
            return -log_probabilities.masked_fill(~class_masks[indexes], -1e4).logsumexp(1).mean()

        fit_module(
            head,
            compute_loss,
            len(inputs),
            epoch_count=EPOCH_COUNT,
            batch_size=256,
            learning_rate=learning_rate,
            weight_decay=1,
        )

    class_count = len(vocabulary.class_names)
    pooled_sample = pooled[::4].float()
    pooled_head = PooledHead(pooled_sample, class_count)
    fit_head(pooled_head, pooled, learning_rate=1e-3)
    adapter_heads = [AdapterHead(size, class_count) for size in CELL_PROJECTION_SIZES]
    for head, inputs in zip(adapter_heads, adapter_inputs, strict=True):
        fit_head(head, inputs.unflatten(1, (STORED_CELL_COUNT, -1)), learning_rate=4e-3)
    embedding_projection = fit_projection(
        pooled_head.standardize_features(pooled_sample), EMBEDDING_SIZE
    )
    return Classifier(
        foodness, pooled_head, projections, adapter_heads, embedding_projection, temperature
    )


def print_validation_scores(
    classifier: Classifier, examples: list[Example], vocabulary: Vocabulary, encoder: Encoder
) -> None:
    examples = [example for example in examples if example.label in vocabulary.class_names]
    labels = torch.tensor([vocabulary.class_names.index(example.label) for example in examples])
    views = [example.view for example in examples]
    logits = encoder.map_views(views, lambda features: classifier(features.square())[0])
    matches = (logits.topk(5).indices == labels[:, None]).float()
    best_temperature = min(
        (step / 20 for step in range(10, 41)),
        key=lambda value: functional.cross_entropy(logits * classifier.temperature / value, labels),
    )
    print(
        f"{len(views)} validation photos: top-1 {matches[:, 0].mean():.1%}, "
        f"top-5 {matches.sum(1).mean():.1%}, best --temperature {best_temperature}"
    )
