"""Video tracking and rendering. Imports no Flask, SQLAlchemy or Celery."""
