"""Seeded, procedural CBCT phantom of the jaws, with labels.

Anatomy is modeled in head coordinates: LPS millimeters, with the origin between the incisal edges
of the lower central incisors and the occlusal plane near z = 0.
"""
