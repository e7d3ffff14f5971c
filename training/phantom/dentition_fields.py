"""Evaluates placed teeth, with their enamel, restorations and sockets, on a voxel grid."""

from collections.abc import Sequence

import numpy as np
from scipy import ndimage

from phantom.dentition import Tooth, Treatment
from phantom.fields import (
    FAR_DISTANCE_MM,
    Field,
    Points,
    blend_intersection,
    blend_union,
    compute_ellipsoid_distance,
)
from phantom.tooth_shape import ToothDistances

Region = tuple[slice, ...]

REGION_SEARCH_STRIDE = 4
REGION_MARGIN_MM = 4.5
CREST_DEPTH_MM = 1.5
SOCKET_WALL_RANGE_MM = (0.75, 1.1)
METAL_CROWN_THICKNESS_MM = 1.1


class DentitionFields:
    """Distances to each dental material, and the FDI number of the tooth at each voxel."""

    def __init__(self, shape: Sequence[int]) -> None:
        def create_field() -> Field:
            return np.full(shape, FAR_DISTANCE_MM, np.float32)

        self.tooth = create_field()
        self.enamel = create_field()
        self.pulp = create_field()
        self.filling = create_field()
        self.metal_crown = create_field()
        self.implant = create_field()
        self.upper_sockets = create_field()
        self.lower_sockets = create_field()
        self.fdi_numbers = np.zeros(shape, np.uint8)


def convert_to_tooth_coordinates(tooth: Tooth, points: Points) -> Points:
    return np.tensordot(tooth.axes, points - tooth.neck_mm.reshape(3, 1, 1, 1), 1).astype(
        np.float32
    )


def find_tooth_region(tooth: Tooth, points: Points) -> Region | None:
    """Returns the voxels around `tooth`, or None when it lies outside the grid."""
    stride = REGION_SEARCH_STRIDE
    mesial, buccal, height = convert_to_tooth_coordinates(
        tooth, points[:, ::stride, ::stride, ::stride]
    )
    is_near = (
        (np.abs(mesial) < tooth.tooth_type.width_mm / 2 + REGION_MARGIN_MM)
        & (np.abs(buccal) < tooth.tooth_type.depth_mm / 2 + REGION_MARGIN_MM)
        & (height < tooth.tooth_type.crown_height_mm + REGION_MARGIN_MM)
        & (-height < tooth.tooth_type.root_length_mm + REGION_MARGIN_MM)
    )
    if not is_near.any():
        return None
    (bounds,) = ndimage.find_objects(is_near.astype(np.uint8))
    return tuple(slice(bound.start * stride, bound.stop * stride) for bound in bounds)


def compute_neck_offset(tooth: Tooth, points: Points) -> Field:
    """Returns the height above the cementoenamel junction, which rises between the teeth."""
    mesial, buccal, height = points
    amplitude_mm = 2.2 if tooth.tooth_type.is_anterior else 0.7
    offset: Field = height - amplitude_mm * mesial**2 / (mesial**2 + buccal**2 + 1)
    return offset


def compute_implant_distance(points: Points) -> Field:
    """Returns a threaded, tapering fixture, 4 mm wide and 11 mm long, with its abutment."""
    mesial, buccal, height = points
    radius = 2.1 + 0.04 * height + 0.2 * np.sin(2 * np.pi * height / 0.9)
    return blend_intersection([np.hypot(mesial, buccal) - radius, -height - 12, height - 4], 0.8)


def add_tooth(
    fields: DentitionFields, region: Region, tooth: Tooth, points: Points, shape: ToothDistances
) -> None:
    def add_shape(field: Field, distance: Field, fillet_mm: float = 0.01) -> None:
        field[region] = blend_union([field[region], distance], fillet_mm)

    neck_offset = compute_neck_offset(tooth, points)
    wall_mm = np.interp(-neck_offset, [CREST_DEPTH_MM, 6], SOCKET_WALL_RANGE_MM)
    socket = blend_intersection([shape.surface - wall_mm, neck_offset + CREST_DEPTH_MM], 1.2)
    add_shape(fields.upper_sockets if tooth.is_upper else fields.lower_sockets, socket, 1.2)
    if tooth.treatment is Treatment.IMPLANT:
        add_shape(fields.implant, compute_implant_distance(points))
        add_shape(fields.metal_crown, np.maximum(shape.surface, -neck_offset))
        return

    crown_height_mm = tooth.tooth_type.crown_height_mm
    enamel_thickness = np.interp(
        neck_offset / crown_height_mm, [-0.2, 0, 0.3, 0.8], [-2, 0, 0.8, 1.5]
    )
    add_shape(fields.tooth, shape.surface)
    add_shape(fields.enamel, np.maximum(shape.surface, -shape.surface - enamel_thickness))
    is_root_filled = tooth.treatment is Treatment.ROOT_FILLING
    add_shape(
        fields.filling if is_root_filled else fields.pulp, np.maximum(shape.pulp, shape.surface)
    )
    fields.fdi_numbers[region][shape.surface < 0] = tooth.fdi_number

    if tooth.treatment in (Treatment.FILLING, Treatment.ROOT_FILLING):
        radii = (0.33 * tooth.tooth_type.width_mm, 1.9, 6 if is_root_filled else 3)
        cavity = compute_ellipsoid_distance(points, (0, 0, crown_height_mm - 1), radii)
        add_shape(fields.filling, np.maximum(cavity, shape.surface))
    if tooth.treatment is Treatment.METAL_CROWN:
        shell = np.maximum(shape.surface - 0.1, -shape.surface - METAL_CROWN_THICKNESS_MM)
        add_shape(fields.metal_crown, np.maximum(shell, 0.5 - neck_offset))


def compute_dentition_fields(teeth: Sequence[Tooth], points: Points, seed: int) -> DentitionFields:
    fields = DentitionFields(points.shape[1:])
    for tooth in teeth:
        region = find_tooth_region(tooth, points)
        if region is None or tooth.treatment is Treatment.EXTRACTION:
            continue
        tooth_points = convert_to_tooth_coordinates(tooth, points[:, *region])
        rng = np.random.default_rng([seed, tooth.fdi_number])
        shape = tooth.compute_shape(tooth.tooth_type, tooth_points, rng)
        add_tooth(fields, region, tooth, tooth_points, shape)
    return fields
