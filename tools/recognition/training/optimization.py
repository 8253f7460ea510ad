from collections.abc import Callable

import torch
from torch import nn
from tqdm import trange


def fit_module(
    module: nn.Module,
    compute_loss: Callable[[torch.Tensor], torch.Tensor],
    example_count: int,
    *,
    epoch_count: int,
    batch_size: int,
    learning_rate: float,
    weight_decay: float,
) -> None:
    """Minimises `compute_loss`, which takes the example indexes of one batch."""
    batch_count = max(1, example_count // batch_size)
    optimizer = torch.optim.AdamW(module.parameters(), weight_decay=weight_decay, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, learning_rate, total_steps=epoch_count * batch_count, pct_start=0.1
    )
    module.train()
    for _ in trange(epoch_count, desc="Fitting"):
        for indexes in torch.randperm(example_count).tensor_split(batch_count):
            optimizer.zero_grad()
            compute_loss(indexes).backward()
            optimizer.step()
            schedule.step()
    module.eval().requires_grad_(False)


def fit_projection(samples: torch.Tensor, output_size: int) -> nn.Linear:
    """Fits a half-whitened principal component projection with a mean output variance of 1."""
    mean = samples.mean(0)
    _, singular_values, directions = torch.pca_lowrank(samples, output_size)
    deviations = singular_values / len(samples) ** 0.5
    scales = deviations.rsqrt()
    weights = (directions * scales / (deviations * scales).square().mean().sqrt()).T
    projection = nn.Linear(len(mean), output_size).requires_grad_(False)
    projection.weight.copy_(weights)
    projection.bias.copy_(-weights @ mean)
    return projection
