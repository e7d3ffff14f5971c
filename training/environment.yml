name: lamina-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - numpy=2.5
  - scipy=1.18
  - scikit-image=0.26
  - nibabel=5.4
  - pydicom=3.0
  - pillow=12
  - onnx=1.21
  - onnxscript=0.5
  # ONNX Runtime 1.29 and later sends telemetry by default.
  - onnxruntime=1.24
  - ruff=0.16
  - mypy=1.20
