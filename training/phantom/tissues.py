"""Converts distance fields to ideal gray values, with partial-volume edges."""

import numpy as np

from phantom.dentition_fields import DentitionFields
from phantom.fields import Field, Points, create_noise, create_waves
from phantom.head import HeadFields

AIR = -1000
FAT = -90
MUSCLE = 60
MARROW = 110
PULP = 200
LIGAMENT = 250
TRABECULA = 1050
LAMINA_DURA = 1150
MAXILLARY_CORTEX = 1250
DENTIN = 1400
MANDIBULAR_CORTEX = 1550
ENAMEL = 2500
FILLING = 3600
METAL = 7000

LIGAMENT_WIDTH_MM = 0.28
LAMINA_DURA_WIDTH_MM = 0.4
CANAL_WALL_MM = 0.45


def create_cancellous_bone(points: Points, spacing_mm: float, rng: np.random.Generator) -> Field:
    """Returns marrow crossed by trabeculae, which follow the zero level of a noise field."""
    pattern = create_noise(points.shape[1:], 0.55 / spacing_mm, rng)
    alveolar_density = np.interp(points[2], [-28, -12, 20, 34], [0.2, 0.5, 0.55, 0.35])
    thickness = np.maximum(alveolar_density + 0.12 * create_waves(points, 11, rng), 0.06)
    values: Field = MARROW + (TRABECULA - MARROW) * np.exp(-((pattern / thickness) ** 2))
    return values.astype(np.float32)


def render_tissues(
    points: Points,
    head: HeadFields,
    dentition: DentitionFields,
    spacing_mm: float,
    rng: np.random.Generator,
) -> Field:
    def fill_shape(target: Field, distance: Field, value: Field | float) -> None:
        target += np.clip(0.5 - distance / spacing_mm, 0, 1) * (value - target)

    def fill_bone(distance: Field, cortex_mm: Field, cortex_value: float) -> None:
        fill_shape(image, distance, cortex_value * (1 + 0.035 * variation))
        fill_shape(image, distance + cortex_mm, cancellous_bone)

    variation = create_waves(points, 9, rng)
    texture = create_noise(variation.shape, 0.9 / spacing_mm, rng)
    image = np.full(variation.shape, AIR, np.float32)
    fill_shape(image, head.skin, MUSCLE)
    fill_shape(image, head.skin + 1.8, FAT + 18 * texture)
    fill_shape(
        image, np.maximum(head.muscle + 0.7 * variation, head.skin + 3) / 4, MUSCLE + 9 * texture
    )
    fill_shape(image, head.air, AIR)

    cancellous_bone = create_cancellous_bone(points, spacing_mm, rng)
    fill_shape(cancellous_bone, head.canal - CANAL_WALL_MM, TRABECULA + 120 * texture)
    fill_shape(
        cancellous_bone, dentition.tooth - LIGAMENT_WIDTH_MM - LAMINA_DURA_WIDTH_MM, LAMINA_DURA
    )
    mandibular_cortex_mm = np.interp(points[2], [-36, -26, -10, 26], [3, 2, 1.3, 1]).astype(
        np.float32
    )
    fill_bone(head.other_bone, 0.9 + 0.15 * texture, TRABECULA)
    fill_bone(head.maxilla, 0.95 + 0.12 * texture, MAXILLARY_CORTEX)
    fill_bone(head.mandible, mandibular_cortex_mm + 0.18 * texture, MANDIBULAR_CORTEX)
    fill_shape(image, head.canal, MUSCLE)

    fill_shape(image, dentition.tooth - LIGAMENT_WIDTH_MM, np.minimum(image, LIGAMENT))
    fill_shape(image, dentition.tooth, DENTIN * (1 + 0.015 * variation))
    fill_shape(image, dentition.enamel, ENAMEL)
    fill_shape(image, dentition.pulp, PULP)
    fill_shape(image, dentition.filling, FILLING)
    fill_shape(image, np.minimum(dentition.metal_crown, dentition.implant), METAL)
    return image
