"""The application factory."""

from importlib.metadata import version

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from whozit.accounts import routes as account_routes
from whozit.api import health
from whozit.api.body import MAX_JSON_BYTES
from whozit.api.context import attach_services
from whozit.api.error_handlers import register_error_handlers
from whozit.api.hooks import register_hooks
from whozit.api.openapi import complete_spec
from whozit.billing import routes as billing_routes
from whozit.live.sockets import attach_sockets
from whozit.preview import routes as preview_routes
from whozit.projects import routes as project_routes
from whozit.services import Services


def create_routed_app() -> APIFlask:
    """Return the routes without their collaborators, which suffices for the OpenAPI document."""
    app = APIFlask(__name__, title="Whozit API", version=version("whozit"), docs_path=None)
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        AUTO_SERVERS=False,
        # `complete_spec` describes all errors with one schema.
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(complete_spec)  # type: ignore[arg-type]  # A string only for YAML.
    for module in (account_routes, billing_routes, project_routes, preview_routes, health):
        app.register_blueprint(module.blueprint)
    return app


def create_app(services: Services) -> APIFlask:
    app = create_routed_app()
    attach_services(app, services)
    register_error_handlers(app)
    register_hooks(app)
    attach_sockets(app, services.settings)
    proxy_count = services.settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
