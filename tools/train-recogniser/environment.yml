channels: [conda-forge]
dependencies: [python=3.12, pytorch-cpu=2.13, numpy=2.5, scipy=1.18, pysoundfile=0.14]
