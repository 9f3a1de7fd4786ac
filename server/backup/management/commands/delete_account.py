from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User
from backup.account_deletion import delete_account


class Command(BaseCommand):
    help = "Erase an account, with its records and files."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: object, email: str, **options: object) -> None:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No account has the address {email}.")
        delete_account(user.id)
        self.stdout.write(f"Deleted the account of {user.email}.")
